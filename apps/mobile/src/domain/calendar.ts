import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** `YYYY-MM-DD`: a day on the calendar, which no time zone moves. These sort and compare as text. */
export type CalendarDate = string;

export function toCalendarDate(instant: Date): CalendarDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Local noon, so that no daylight-saving change moves it to another day. */
export function atNoon(date: CalendarDate): Date {
  return new Date(yearOf(date), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)), 12);
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && toCalendarDate(atNoon(text)) === text;
}

export function yearOf(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function daysBetween(earlier: CalendarDate, later: CalendarDate): number {
  return differenceInCalendarDays(atNoon(later), atNoon(earlier));
}

export type ClinicalDateProblem = 'date-missing' | 'date-future' | 'date-before-birth';

/** The rule for the date of anything that happened to a patient. */
export function clinicalDateProblem(
  date: string,
  today: CalendarDate,
  birthYear: number,
): ClinicalDateProblem | undefined {
  if (!isCalendarDate(date)) return 'date-missing';
  if (date > today) return 'date-future';
  return yearOf(date) < birthYear ? 'date-before-birth' : undefined;
}
