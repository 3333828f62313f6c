import { useCallback, useRef, useState } from "react";
import { useServices } from "./useApp.js";
import { useQuery } from "./useQuery.js";

const PAGE_ROWS = 30;

/** A list that grows a page at a time, from `read({ offset, limit }, filter)`. */
export function usePagedQuery(read, filter = null) {
  const { db } = useServices();
  const key = JSON.stringify(filter);
  const [wanted, setWanted] = useState({ key, length: PAGE_ROWS });
  const length = wanted.key === key ? wanted.length : PAGE_ROWS;
  const loaded = useRef({});

  const readUpTo = useCallback(
    async (end) => {
      const version = `${db.writeCount()} ${key}`;
      const kept = loaded.current.version === version ? loaded.current.rows.slice(0, end) : [];
      const page = { offset: kept.length, limit: end - kept.length };
      const rows = [...kept, ...(await read(page, JSON.parse(key)))];
      loaded.current = { version, rows };
      return rows;
    },
    [db, read, key],
  );

  const query = useQuery(readUpTo, length);
  const loadMore = () =>
    query.data.length === length && setWanted({ key, length: length + PAGE_ROWS });
  return { ...query, loadMore, criteria: key };
}
