import { getPlaceholdersByKey } from '@tern/dev/getPlaceholdersByKey';
import { expect, it } from 'vitest';

import { CATALOGUES } from './catalogues';

const { en, ...translations } = CATALOGUES;

it.each(Object.entries(translations))('has exactly the English keys and placeholders in %s', (_language, catalogue) => {
  expect(getPlaceholdersByKey(catalogue)).toEqual(getPlaceholdersByKey(en));
});
