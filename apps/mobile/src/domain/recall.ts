import {
  GUIDELINES,
  type Comparison,
  type Guideline,
  type Interval,
  columnOf,
} from '@gi/clinical/surveillance';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { setHours } from 'date-fns/setHours';
import { z } from 'zod/mini';
import { atNoon, toCalendarDate, type CalendarDate } from './calendar';

export const LEAD_DAYS = [0, 7, 30] as const;
export type LeadDays = (typeof LEAD_DAYS)[number];

/** "Due" is not among them: it is a scheduled plan whose day has come. */
export const STORED_STATUSES = ['scheduled', 'done', 'cancelled'] as const;
export type StoredStatus = (typeof STORED_STATUSES)[number];
export type PlanStatus = StoredStatus | 'due';

/** iOS keeps no more, and silently drops the rest. */
export const MAX_PENDING_REMINDERS = 64;
const REMINDER_HOUR = 9;

export interface PlanChoice {
  guideline: Guideline;
  months: number;
  leadDays: LeadDays;
}

export function isWithinInterval(months: number, { minMonths, maxMonths }: Interval): boolean {
  return Number.isInteger(months) && months >= minMonths && months <= maxMonths;
}

/** A plan takes a whole month from one guideline's own interval. */
export function planChoiceSchema(comparison: Comparison) {
  return z
    .object({ guideline: z.enum(GUIDELINES), months: z.number(), leadDays: z.literal(LEAD_DAYS) })
    .check(
      z.refine(({ guideline, months }) => {
        const column = columnOf(comparison, guideline);
        return column.kind === 'interval' && isWithinInterval(months, column);
      }),
    );
}

/** Calendar months, clamped to the month's end. */
export function dueDateOf(procedureDate: CalendarDate, months: number): CalendarDate {
  return toCalendarDate(addMonths(atNoon(procedureDate), months));
}

export function statusOn(
  today: CalendarDate,
  plan: { status: StoredStatus; dueDate: CalendarDate },
): PlanStatus {
  return plan.status === 'scheduled' && plan.dueDate <= today ? 'due' : plan.status;
}

export function shiftDays(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(addDays(atNoon(date), days));
}

export function reminderDayOf(plan: { dueDate: CalendarDate; leadDays: LeadDays }): CalendarDate {
  return shiftDays(plan.dueDate, -plan.leadDays);
}

export function reminderTime(day: CalendarDate): Date {
  return setHours(atNoon(day), REMINDER_HOUR);
}

/** The first day whose reminder still lies ahead. */
export function firstReminderDay(now: Date): CalendarDate {
  const today = toCalendarDate(now);
  return reminderTime(today) > now ? today : shiftDays(today, 1);
}

/** `unasked`: the system has yet to put the question. `unavailable`: a browser has no reminders. */
export type ReminderPermission = 'granted' | 'denied' | 'unasked' | 'unavailable';
