import type { TFunction } from 'i18next';

const UNITS = ['bytes', 'kilobytes', 'megabytes'] as const;
const UNIT_FACTOR = 1024;

/** Returns a text such as "2.4 MB", with one decimal below 100. */
export function formatFileSize(t: TFunction, sizeBytes: number): string {
  let size = sizeBytes;
  let unitIndex = 0;
  while (Math.round(size) >= 1000 && unitIndex < UNITS.length) {
    size /= UNIT_FACTOR;
    unitIndex += 1;
  }
  return t(`files.sizes.${UNITS[unitIndex] ?? 'gigabytes'}`, { size: Number(size.toFixed(size < 100 ? 1 : 0)) });
}
