import { addDays, getLocalDate } from '../../utils/dates';

/** Returns the local date dayOffset days from today. */
export function getRelativeDate(dayOffset) {
  return addDays(getLocalDate(Date.now()), dayOffset);
}
