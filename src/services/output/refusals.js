import { AppError } from "../../utils/errors.js";

export const nothingToExport = () => new AppError("nothing_to_export", "Nothing to export.");
