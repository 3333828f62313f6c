import { router, useFocusEffect } from "expo-router";
import { useCallback, useMemo, useRef } from "react";
import { ROUTES } from "../config/routes.js";

/** The router decodes a parameter once more than it encodes it, so no percent sign may stand in one. */
export const asParam = (value) => JSON.stringify(value).replaceAll("%", "\\u0025");

const home = () => router.dismissTo("/");

/** Navigation that a double tap cannot run twice. */
export function useGo() {
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasLeft.current = false;
    }, []),
  );
  return useMemo(() => {
    function to(pathname, params) {
      if (hasLeft.current) return;
      hasLeft.current = true;
      router.push({ pathname, params });
    }
    return {
      to,
      toChildren: (filter) => to(ROUTES.children, { filter: asParam(filter) }),
      // A form may refuse to be left, and lets only one move through anyway.
      insteadTo: (pathname, params) => router.replace({ pathname, params }),
      back: () => (router.canGoBack() ? router.back() : home()),
      home,
    };
  }, []);
}
