/** Returns the same option for the same `key` on every device. */
export function pickByKey<Option>(options: readonly [Option, ...Option[]], key: string): Option {
  const checksum = Array.from(key).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return options[checksum % options.length] ?? options[0];
}
