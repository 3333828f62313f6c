import { useReducer } from "react";

/** A list's filter, and the function that changes some of it. */
export const useFilter = (initial) =>
  useReducer((filter, changes) => ({ ...filter, ...changes }), initial);
