import { useEffect, useRef } from "react";

/** A ref for a list, which goes back to its top whenever it is searched, filtered or sorted anew. */
export function useTopOnChange(criteria) {
  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [criteria]);
  return list;
}
