import { COMPILED_ROWS } from "./compiledRows.js";
import { SURVEYED_ROWS } from "./surveyedRows.js";

export const ROWS_OF_ROLE = { surveyor: SURVEYED_ROWS, officer: COMPILED_ROWS };
