import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useFocusEffect, useNavigation } from "expo-router";
import { use, useCallback, useId } from "react";
import { AppContext, useJobs } from "./useApp.js";

const PAGE_ROWS = 30;

/** Only the screen in view reads again after a write. The others do so when they come back. */
function useWhileInView(useAnyQuery, read, args, options) {
  const { client, nameOf } = use(AppContext).reads;
  const navigation = useNavigation();
  // An import of 150 files is many writes, and the screen under it is covered anyway.
  const isCovered = useJobs((jobs) => jobs.running !== null);
  const [name, key] = [nameOf(read), JSON.stringify(args)];
  const query = useAnyQuery({
    queryKey: [name, key],
    enabled: () => !isCovered && navigation.isFocused(),
    ...options,
  });
  const { staleTime = 0 } = options;
  useFocusEffect(
    useCallback(() => {
      const predicate = (found) => found.isStaleByTime(staleTime);
      client.refetchQueries({ queryKey: [name, key], predicate }, { cancelRefetch: false });
    }, [client, name, key, staleTime]),
  );
  return { query, shown: { name, data: query.data, error: query.error, retry: query.refetch } };
}

/** `useRead`, with other `options` of TanStack Query. */
export const useReadWith = (options, read, ...args) =>
  useWhileInView(useQuery, read, args, { queryFn: () => read(...args), ...options }).shown;

/** A service's `read` of `args`, for `Loaded` or `ReadFailure`. The last data stays until the next has come. */
export const useRead = (read, ...args) => useReadWith({}, read, ...args);

const KEPT = { staleTime: Infinity, gcTime: Infinity, placeholderData: undefined };

/** For a read that goes through every child. Its answer is kept until the next write or the lock. */
export const useKeptRead = (read, ...args) => useReadWith(KEPT, read, ...args);

/** `useKeptRead` for a tap: gives `(read, ...args) => promise`. */
export function useFetchKept() {
  const { client, nameOf } = use(AppContext).reads;
  return (read, ...args) =>
    client.fetchQuery({
      ...KEPT,
      queryKey: [nameOf(read), JSON.stringify(args)],
      queryFn: () => read(...args),
    });
}

/** Reads once, for what a form starts with. */
export const useFirstRead = (read, ...args) =>
  useReadWith(
    { queryFn: () => read(...args), enabled: true, staleTime: "static" },
    read,
    useId(),
    ...args,
  );

/** A list that grows a page at a time, from `read({ offset, limit }, filter)`. */
export function usePagedRead(read, filter = null) {
  const { query, shown } = useWhileInView(useInfiniteQuery, read, ["paged", filter], {
    queryFn: ({ pageParam }) => read({ offset: pageParam, limit: PAGE_ROWS }, filter),
    initialPageParam: 0,
    getNextPageParam: (rows, _pages, offset) =>
      rows.length < PAGE_ROWS ? null : offset + PAGE_ROWS,
    select: allRows,
  });
  const loadMore = () => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false });
  return { ...shown, loadMore, criteria: JSON.stringify(filter) };
}

const allRows = ({ pages }) => pages.flat();
