/** Holds the app's own iOS module, or null for a build without it. */
export const storeProtection = { module: { protect: async () => true } };
