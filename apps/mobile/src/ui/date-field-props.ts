import type { CalendarDate } from '@/domain/calendar';

export interface DateFieldProps {
  label: string;
  /** Empty while a browser's field is half typed. */
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  hint?: string;
  error?: string;
  testID: string;
}
