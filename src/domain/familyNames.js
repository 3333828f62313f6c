import { foldName } from "./names.js";

// A woman's title, which stands where a family name would.
const NOT_HANDED_DOWN =
  /^(devi|kumari|bai|bibi|begum|khatun|khatoon|देवी|कुमारी|बाई|बेगम|खातून|দেবী|বিবি|বেগম|খাতুন)$/i;

/** The surname that the head's family is likely to share, if the head's name has one. */
export const familyNameOf = (headName) =>
  headName
    .split(/\s+/)
    .slice(1)
    .findLast((word) => !NOT_HANDED_DOWN.test(word));

/** The head is one parent at most. */
export const isHeadAParent = (headName, { motherName, fatherName }) =>
  [motherName, fatherName].map(foldName).includes(foldName(headName));
