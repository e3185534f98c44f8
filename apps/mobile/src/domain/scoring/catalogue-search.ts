import { foldText } from '../search-text';

export interface Searchable {
  name: string;
  /** Abbreviations, purpose and anything else it should be found by. */
  description: string;
}

const compact = (text: string) => foldText(text).replace(/[\s\-‐–'.]/g, '');

/** Best first: by the start of the name, then anywhere in the name, then by every word of the query. */
export function searchCatalogue<Item extends Searchable>(items: readonly Item[], query: string): Item[] {
  const whole = compact(query);
  const words = query.split(/\s+/).map(compact);
  const tests = [
    ({ name }: Item) => compact(name).startsWith(whole),
    ({ name }: Item) => compact(name).includes(whole),
    ({ name, description }: Item) => {
      // Spaces stay, so that a short abbreviation is not found across two words.
      const text = `${name} ${description}`.split(/\s+/).map(compact).join(' ');
      return words.every((word) => text.includes(word));
    },
  ];
  return [...new Set(tests.flatMap((matches) => items.filter(matches)))];
}
