import { readdirSync } from 'node:fs';

/**
 * Each file in `tours/` walks a feature by test ids alone, in any language, and calls `stop(name)` on each
 * screen. Screenshots and the checks that cover every screen all follow these walks.
 */
export const TOURS = readdirSync('e2e/tours').map((file) => ({
  name: file.replace('.ts', ''),
  walk: async (page, options) => (await import(`../tours/${file}`)).tour(page, options),
}));
