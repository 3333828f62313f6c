import { BACKUP_REMINDER_DAYS, EARLIEST_PHONE_DATE } from "../config/limits.js";
import { DAY_MS, formatDate } from "../utils/dates.js";
import { AppError } from "../utils/errors.js";

export const SET_THE_DATE = "The phone's date is wrong. Set the phone's date in its Settings first";

export const isDateUnset = (today) => today < EARLIEST_PHONE_DATE;

export function requireDateSet(today) {
  if (isDateUnset(today)) throw new AppError("invalid", `${SET_THE_DATE}. What you typed is kept.`);
}

/** What to tell a user whose phone's date cannot be right, given the time of their `latest` work. */
export function dateNotice(now, latest) {
  if (isDateUnset(now))
    return `This phone says that today is ${formatDate(now)}. Set the phone's date.`;
  const isBehind = latest && Date.parse(latest) - Date.parse(now) > DAY_MS;
  return isBehind
    ? `This phone says ${formatDate(now)}, but you have work from ${formatDate(latest)}. Check the phone's date.`
    : null;
}

/** There is work since the last backup, and a week has passed since that or since the first work. */
export function isBackupDue({ first, latest }, lastBackupAt, now) {
  if (!latest || Date.parse(latest) <= Date.parse(lastBackupAt)) return false;
  return Date.parse(now) - Date.parse(lastBackupAt ?? first) >= BACKUP_REMINDER_DAYS * DAY_MS;
}
