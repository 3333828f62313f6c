/** A failure that the user can act on. `code` is for the program, `message` for the screen. */
export class AppError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "AppError";
    this.code = code;
  }
}

export const diskFullError = (cause) =>
  new AppError(
    "disk_full",
    "The phone's storage is full. What you saved before is safe. Free some space, then try again.",
    { cause },
  );

/** A library's own message is never shown: it may quote what was entered, and helps no user. */
export const messageOf = (error) =>
  error instanceof AppError
    ? error.message
    : "Something went wrong on this phone. What you saved before is safe. Please try again.";

/** What a user can report. It is made of the program's own words, never of a message. */
export function reportCodeOf(error) {
  const kind = [error.code, error.name].find((word) => /^[A-Za-z_]{1,40}$/.test(word ?? ""));
  return (kind ?? "unknown").replaceAll("_", "-").toUpperCase();
}
