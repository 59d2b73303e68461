/** `addReference` and `removeReference` return the new count of `key`. */
interface ReferenceCounter {
  addReference: (key: string) => number;
  removeReference: (key: string) => number;
  hasReference: (key: string) => boolean;
}

export function createReferenceCounter(): ReferenceCounter {
  const counts = new Map<string, number>();

  function changeCount(key: string, difference: number): number {
    const count = (counts.get(key) ?? 0) + difference;
    counts.set(key, count);
    return count;
  }

  return {
    addReference: (key) => changeCount(key, 1),
    removeReference: (key) => changeCount(key, -1),
    hasReference: (key) => (counts.get(key) ?? 0) > 0,
  };
}
