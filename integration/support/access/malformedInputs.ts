import { cloneDeep } from 'es-toolkit';
import { isObject, set } from 'es-toolkit/compat';
import fc from 'fast-check';

import { buildInput, type OperationInput } from './callOperation';
import type { PrivateResources } from './privateResources';

const SEED = Number(process.env.MALFORMED_INPUT_SEED ?? 1);
const RANDOM_INPUTS_PER_FIELD = 3;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const EDGE_TEXTS = ['', 'a\0b', 'a\uD800', `'"\\%_{$1}`, 'x'.repeat(10_001), UNKNOWN_ID];
const EDGE_NUMBERS = [-1, 1.5, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER];
const EDGE_VALUES = [undefined, null, [], {}, ...EDGE_TEXTS, ...EDGE_NUMBERS];

/** Returns the path of every value nested in `value`. */
function listPaths(value: unknown): string[][] {
  const entries = isObject(value) ? Object.entries(value) : [];
  return entries
    .filter(([, child]) => child !== undefined)
    .flatMap(([key, child]) => [[key], ...listPaths(child).map((path) => [key, ...path])]);
}

/** Each input differs from the well-formed one in a single field, so that it gets past the checks of the others. */
export function buildMalformedInputs(name: string, resources: PrivateResources): OperationInput[] {
  const fieldPaths = listPaths(buildInput(name, resources)).filter((path) => path.length > 1 || path[0] === 'body');
  const paths = fieldPaths.length > 0 ? fieldPaths : [['query', 'unexpected']];

  const edgeChanges = paths.flatMap((path) => EDGE_VALUES.map((value) => ({ path, value })));
  const randomChanges = fc.sample(
    fc.record({ path: fc.constantFrom(...paths), value: fc.jsonValue({ stringUnit: 'binary' }) }),
    { seed: SEED, numRuns: RANDOM_INPUTS_PER_FIELD * paths.length },
  );
  return [...edgeChanges, ...randomChanges].map(({ path, value }) =>
    set(cloneDeep(buildInput(name, resources)), path, value),
  );
}
