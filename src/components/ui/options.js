import { NOT_GIVEN } from "../../domain/wording.js";

// Records as the `{ code, label, hint }` that a ChoiceSheet lists.

export const asOptions = (names) => names.map((name) => ({ code: name, label: name || NOT_GIVEN }));

export const blockOption = ({ blockKey, block, district }) => ({
  code: blockKey,
  label: block,
  hint: district,
});
