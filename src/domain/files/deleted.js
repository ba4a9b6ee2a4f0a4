export const DAYS_KEPT = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Days until an entry of Recently deleted goes for good, counting a part of a day as one. */
export const daysLeft = ({ deletedAt }, now) =>
  Math.min(DAYS_KEPT, Math.ceil(DAYS_KEPT - (now - Date.parse(deletedAt)) / DAY_MS));
