import { useState } from "react";
import { useServices } from "../../hooks/useApp.js";
import { useSaveState } from "../../hooks/useAutosave.js";
import { messageOf } from "../../utils/errors.js";
import { ErrorText } from "../ui/ErrorText.js";
import { HEADER_TEXT_GROWTH } from "../ui/Header.js";
import { Text } from "../ui/Text.js";

export function SavedMark({ word = "Saved" }) {
  // A save from before this form opened says nothing about it.
  const [before] = useState(useServices().autosave.state);
  const isSaved = useSaveState((state) => state !== before && state.status === "saved");
  return (
    isSaved && (
      <Text kind="tag" hue="green" flexShrink={0} maxFontSizeMultiplier={HEADER_TEXT_GROWTH}>
        ✓ {word}
      </Text>
    )
  );
}

export function SaveFailure() {
  const error = useSaveState((state) => state.error);
  return error ? <ErrorText message={`Not saved yet. ${messageOf(error)}`} /> : null;
}
