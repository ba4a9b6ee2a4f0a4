// An event's date is a calendar day ("2027-03-13"), so it reads the same in every time zone.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

export const dayOf = (instant) => format(instant, 'yyyy-MM-dd');

export const isDay = (text) => /^[1-9]\d{3}-\d\d-\d\d$/.test(text) && isValid(parseISO(text));

export const daysAfter = (day, count) => dayOf(addDays(parseISO(day), count));

export const formatDay = (day, pattern = 'MMMM d, yyyy') => format(parseISO(day), pattern);

export const formatInstant = (instant, pattern = 'MMM d, h:mm a') =>
  format(new Date(instant), pattern);

export const isoInstant = (instant) => new Date(instant).toISOString();
