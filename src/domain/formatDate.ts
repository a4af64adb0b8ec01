import {differenceInCalendarDays, format, isSameYear} from 'date-fns';

// `date` and `today` are local dates from localDate.ts.

function getRelativeDay(date: Date, today: Date): string | undefined {
  return ['Today', 'Yesterday'][differenceInCalendarDays(today, date)];
}

/** "Today", "Yesterday", "8 Jan" or, in another year, "8 Jan 2026". */
export function formatDay(date: Date, today: Date): string {
  return (
    getRelativeDay(date, today) ??
    format(date, isSameYear(date, today) ? 'd MMM' : 'd MMM yyyy')
  );
}

/** "Today", "Yesterday" or "Fri 8", for use under a month heading. */
export function formatDayInMonth(date: Date, today: Date): string {
  return getRelativeDay(date, today) ?? format(date, 'EEE d');
}

/** "Today, 07:12" */
export function formatDayAndTime(date: Date, today: Date): string {
  return `${formatDay(date, today)}, ${format(date, 'HH:mm')}`;
}

/** "January" or, in another year, "December 2026". */
export function formatMonth(month: Date, today: Date): string {
  return format(month, isSameYear(month, today) ? 'MMMM' : 'MMMM yyyy');
}

/** In the order of a week, which starts on Monday. */
export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];
