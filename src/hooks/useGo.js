import { router, useFocusEffect } from "expo-router";
import { useCallback, useMemo, useRef } from "react";

const home = () => router.dismissTo("/");

/** Navigation that a double tap cannot run twice. */
export function useGo() {
  const hasLeft = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasLeft.current = false;
    }, []),
  );
  return useMemo(
    () => ({
      to(pathname, params) {
        if (hasLeft.current) return;
        hasLeft.current = true;
        router.push({ pathname, params });
      },
      // A form may refuse to be left, and lets only one move through anyway.
      insteadTo: (pathname, params) => router.replace({ pathname, params }),
      back: () => (router.canGoBack() ? router.back() : home()),
      home,
    }),
    [],
  );
}
