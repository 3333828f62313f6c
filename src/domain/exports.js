import { EXPORT_SCOPES } from "../config/exportChoices.js";
import { formatDate } from "../utils/dates.js";

/** The one block, village or surveyor that an officer's export is for. Empty for everything. */
export const placeOfExport = ({ blockKey, blockName, village, surveyor }) =>
  surveyor == null
    ? [village, blockKey && (blockName ?? "One block")].filter(Boolean).join(", ")
    : `Surveyor ${surveyor}`;

export function scopeOfExport(log) {
  if (log.scope === "range") return `${formatDate(log.fromDate)} to ${formatDate(log.toDate)}`;
  return (
    placeOfExport(log) || (log.scope === "new" ? "New records" : EXPORT_SCOPES.labelOf(log.scope))
  );
}
