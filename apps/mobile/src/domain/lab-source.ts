import type { AnalyteCode, NumberCode } from '@gi/clinical';
import type { CalendarDate } from './calendar';

/** The lab value that an input was filled from. */
export interface LabSource {
  panelId: string;
  analyte: AnalyteCode;
  date: CalendarDate;
}

export type LabSources = Partial<Record<NumberCode, LabSource>>;

/** In SI. */
export type LabValues = Partial<Record<AnalyteCode, number>>;
