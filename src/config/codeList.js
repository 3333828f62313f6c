export const OTHER = "other";

/**
 * One list drives its picker, its zod enum, its exported label and its import.
 * Codes are stored and labels are exported, so neither may change once released.
 */
export function defineCodeList(entries) {
  const options = entries.map(([code, label, details]) => ({ code, label, ...details }));
  const byCode = new Map(options.map((option) => [option.code, option]));
  const byLabel = new Map(options.map((option) => [option.label, option]));
  return {
    options,
    codes: [...byCode.keys()],
    labelOf: (code) => byCode.get(code)?.label,
    withCode: (code) => byCode.get(code),
    withLabel: (label) => byLabel.get(label),
  };
}
