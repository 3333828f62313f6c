const KB = 1024;
const MB = 1024 * KB;

export const NAME_LENGTH = { min: 2, max: 80 };
export const HOUSEHOLD_NO_LENGTH = { min: 1, max: 20 };
export const MEMBER_COUNT = { min: 1, max: 30 };
export const SCHOOL_CLASS = { min: 1, max: 12 };
export const MAX_TEXT_LENGTH = 120;
export const MAX_CHILD_AGE = 18;
export const SCHOOL_AGE = 6;
export const MIN_AGE_OVER_CLASS = 4;
export const MIN_AGE_AT_LEAVING = 5;

export const DEVICE_TAG_LENGTH = 6;
export const PIN_LENGTH = { min: 4, max: 6 };
export const ATTEMPTS_BEFORE_LOCKOUT = 5;
export const LOCKOUT_MS = 60_000;
export const LOCK_AFTER_BACKGROUND_MS = 5 * 60_000;

export const EXPORT_REMINDER_DAYS = 3;
export const BACKUP_REMINDER_DAYS = 7;
export const QUIET_AFTER_DAYS = 7;
export const FOLLOW_UP_AFTER_DAYS = 30;
/** Records further apart than this are taken to be of different surveys. */
export const SURVEY_GAP_DAYS = 183;
export const EARLIEST_PHONE_DATE = "2025-01-01";
export const RECOVERY_CODE_LENGTH = 20;
export const MAX_PLAN_ROWS = 20_000;
export const MAX_PLAN_BYTES = 5 * MB;
export const MAX_LOADED_CHILDREN = 10_000;
/** A rate of fewer children is shown with its count, and never ranked. */
export const FEWEST_FOR_A_RATE = 20;
export const LOW_STORAGE_BYTES = 20 * MB;
export const WORKSHEET_ROWS = 1_048_576;

export const MAX_IMPORT_FILE_BYTES = 250 * MB;
export const MAX_IMPORT_ROW_BYTES = 64 * KB;
export const MAX_IMPORT_CELL_LENGTH = 1000;
/** Far more than a household has, even in files pasted together. */
export const MAX_ROWS_OF_ONE_ID = 200;
export const MAX_UNPACKED_BYTES = 1024 * MB;
export const MAX_ZIP_FILES = 2000;
/** A workbook's shared texts are held in memory while it is read. This is twice a district's. */
export const MAX_SHARED_TEXT = { count: 2_000_000, length: 45_000_000 };

/** Long enough for a block's file to cross by Bluetooth. */
export const SHARED_FILE_LIFE_MS = 60 * 60_000;
/** The phone lays a PDF out whole, in memory. */
export const MAX_PRINTED_CHILDREN = 2000;
export const DOUBLE_TAP = { ms: 300, distance: 16 };

/** The page to ask for where a list is needed whole. */
export const EVERY_ROW = { offset: 0, limit: Number.MAX_SAFE_INTEGER };
