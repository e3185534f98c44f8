/** A page has no say in a browser's tab previews. */
export async function protectScreen(): Promise<void> {}
