import { useServices } from "./useApp.js";
import { useFetchKept } from "./useRead.js";

/** Gives the blocks, villages, schools or surveyors `within` a filter as options, each with its own `filter`. */
export function useNameOptions() {
  const { lists } = useServices();
  const fetchKept = useFetchKept();
  return async (dimension, within = {}) =>
    (await fetchKept(lists.names, dimension, within)).map(({ labels, filter }) => ({
      code: JSON.stringify(filter),
      label: labels.at(-1),
      hint: labels.at(-2),
      filter,
    }));
}
