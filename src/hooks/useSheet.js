import { useState } from "react";

/** Which of a screen's sheets is open. A screen with one needs no name for it. */
export function useSheet() {
  const [shown, setShown] = useState(null);
  return { shown, open: (name = true) => setShown(name), close: () => setShown(null) };
}
