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
  return useMemo(() => {
    const once = (move) => (pathname, params) => {
      if (hasLeft.current) return;
      hasLeft.current = true;
      move({ pathname, params });
    };
    return {
      to: once(router.push),
      insteadTo: once(router.replace),
      back: () => (router.canGoBack() ? router.back() : home()),
      home,
    };
  }, []);
}
