import { PROFILE } from "./001-profile.js";
import { SURVEY } from "./002-survey.js";
import { EXPORTS } from "./003-exports.js";
import { COMPILE } from "./004-compile.js";
import { SURVEYS } from "./005-surveys.js";
import { RESENT_FILES } from "./006-resent-files.js";
import { SENT_RECORDS } from "./007-sent-records.js";
import { WHOLE_YEAR } from "./008-whole-year.js";

/** `user_version` counts those that have run. A released migration is never edited: add the next. */
export const MIGRATIONS = [
  PROFILE,
  SURVEY,
  EXPORTS,
  COMPILE,
  SURVEYS,
  RESENT_FILES,
  SENT_RECORDS,
  WHOLE_YEAR,
];
