import { keepPreviousData, notifyManager, QueryClient } from "@tanstack/react-query";

// A timer would cost every screen a frame, and stands still in the background.
notifyManager.setScheduler(queueMicrotask);

const namesOf = (services) =>
  Object.entries(services).flatMap(([noun, service]) =>
    Object.entries(service).map(([verb, read]) => [read, `${noun}.${verb}`]),
  );

/** The answers of the services' reads. None is kept past a write, or once no screen shows it. */
export function createReads(services) {
  const names = new Map(namesOf(services));
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: 0,
        placeholderData: keepPreviousData,
      },
    },
  });

  services.db.onWrite(() => {
    client.removeQueries({ predicate: (query) => query.getObserversCount() === 0 });
    client.invalidateQueries();
  });

  return { client, nameOf: (read) => names.get(read) };
}
