const TIME = /^(\d{1,2})(?:[:.,h ]?(\d{2})|h)?\s*(?:([ap])\.?m\.?)?$/;

/** Reads "8:30", "0830", "8.30", "8h30" or "8:30 pm" as `HH:MM`. Undefined for anything else. */
export function parseTimeOfDay(text: string): string | undefined {
  const [, typedHour, minutes = '00', half] = TIME.exec(text.normalize('NFKC').trim().toLowerCase()) ?? [];
  if (typedHour === undefined || Number(minutes) > 59) return undefined;
  const hour = Number(typedHour);
  if (half ? hour < 1 || hour > 12 : hour > 23) return undefined;
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
}
