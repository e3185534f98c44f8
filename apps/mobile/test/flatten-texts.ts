/** A locale file as pairs of dotted key and text. */
export function flattenTexts(node, path = []) {
  if (typeof node === 'string') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => flattenTexts(child, [...path, key]));
}
