const EXCERPT = /^[^]{0,280}/u;

/** The start of a note, for a row that opens the whole of it. */
export function excerpt(note: string): string {
  const text = note.trim();
  const start = EXCERPT.exec(text)?.[0] ?? '';
  return start === text ? text : `${start.trimEnd()}…`;
}
