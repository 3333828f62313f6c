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

export const nothingToExport = () => new AppError("nothing_to_export", "Nothing to export.");
