import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useRef, useState } from "react";
import { useJobs, useServices } from "./useApp.js";

function useReading(read, args, known) {
  const key = JSON.stringify(args);
  const [state, setState] = useState({ data: known });
  const latest = useRef({ request: 0, shown: JSON.stringify(known) });

  const retry = useCallback(async () => {
    const request = ++latest.current.request;
    const next = await read(...JSON.parse(key)).then(
      (data) => ({ data }),
      (error) => ({ error }),
    );
    const shown = next.error ?? JSON.stringify(next.data);
    // A draft saves itself every few seconds, which should draw nothing that has not changed.
    if (request !== latest.current.request || shown === latest.current.shown) return;
    latest.current.shown = shown;
    setState(next);
  }, [read, key]);

  return { ...state, retry };
}

function useWatching(read, args, known) {
  const { db } = useServices();
  // An import of 150 files is 150 writes, and the screen under it is covered anyway.
  const isCovered = useJobs((jobs) => jobs.running !== null);
  const query = useReading(read, args, known);
  const { retry } = query;
  useFocusEffect(
    useCallback(() => {
      if (isCovered) return undefined;
      retry();
      return db.onWrite(retry);
    }, [db, retry, isCovered]),
  );
  return query;
}

/**
 * Calls a service's `read` with `args`, again when the screen comes back into view, and again
 * after each write while it is in view. The last data stays until the next has come.
 */
export const useQuery = (read, ...args) => useWatching(read, args);

/** `useQuery` for data that is `known` already, so that reading it again draws nothing. */
export const useKnownQuery = (known, read) => useWatching(read, [], known);

/** Reads once, for what a form starts with. */
export function useFirstRead(read, ...args) {
  const query = useReading(read, args);
  const { retry } = query;
  useEffect(() => {
    retry();
  }, [retry]);
  return query;
}
