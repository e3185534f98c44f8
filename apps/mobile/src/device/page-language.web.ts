/** Screen readers choose their voice by it, and browsers their Japanese or Chinese glyphs. */
export function setPageLanguage(language: string): void {
  document.documentElement.lang = language;
}
