import { flattenObject, mapValues, uniq } from 'es-toolkit';

const PLACEHOLDER = /(?<=\{\{)\w+(?=(, \w+)?\}\})|<\w+\/>/g;

/** Maps the dotted key of each text in `catalogue` to the sorted names of its placeholders. */
export function getPlaceholdersByKey(catalogue: object): Record<string, string[]> {
  return mapValues(flattenObject(catalogue), (text: string) => uniq(text.match(PLACEHOLDER) ?? []).sort());
}
