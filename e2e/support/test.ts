import { test as base, expect } from '@playwright/test';

/** Every browser test also fails on a request off the app's origin, and on an uncaught error. */
export const test = base.extend({
  context: async ({ context, baseURL }, run) => {
    const faults = [];
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) faults.push(`Request to ${url.href}`);
    });
    context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
    await run(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
