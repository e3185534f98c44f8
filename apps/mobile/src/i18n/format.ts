import { useTranslation } from 'react-i18next';
import { atNoon, type CalendarDate } from '@/domain/calendar';
import { firstSupportedLanguage, LANGUAGES } from '@/domain/languages';

function createFormat(locale: string) {
  const separator = new Intl.NumberFormat(locale).format(0.5).charAt(1);
  const day = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  const dates = new Intl.DateTimeFormat(locale, day);
  const instants = new Intl.DateTimeFormat(locale, { ...day, hour: '2-digit', minute: '2-digit' });
  /** Puts the language's decimal separator into the numbers of a formula. */
  const decimalsIn = (text: string) => text.replace(/(\d)\.(\d)/g, `$1${separator}$2`);
  return {
    decimalsIn,
    /** Never groups thousands: "1,500" reads two ways. */
    number: (value: number, decimals?: number) =>
      decimalsIn(decimals === undefined ? String(value) : value.toFixed(decimals)),
    date: (date: CalendarDate) => dates.format(atNoon(date)),
    /** A calendar date, with its `HH:MM` where it has one. */
    dated: ({ date, time }: { date: CalendarDate; time?: string | null }) =>
      [dates.format(atNoon(date)), time].filter(Boolean).join(' '),
    /** A stored UTC instant, on the local clock. */
    instant: (iso: string) => instants.format(new Date(iso)),
  };
}

export type Format = ReturnType<typeof createFormat>;

const formats = new Map<string, Format>();

export function formatFor(language: string): Format {
  const format = formats.get(language) ?? createFormat(LANGUAGES[firstSupportedLanguage([language])].locale);
  formats.set(language, format);
  return format;
}

export function useFormat(): Format {
  return formatFor(useTranslation().i18n.language);
}
