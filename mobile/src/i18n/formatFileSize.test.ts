import { createI18n } from './createI18n';
import { formatFileSize } from './formatFileSize';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [1024, '1 KB'],
  [2_516_582, '2.4 MB'],
  [1024 ** 2 - 1, '1 MB'],
  [150.4 * 1024 ** 2, '150 MB'],
  [1024 ** 3, '1 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(createI18n().t, sizeBytes)).toBe(expectedText);
});

it('uses the decimal separator of the language', () => {
  expect(formatFileSize(createI18n('vi').t, 2_516_582)).toBe('2,4 MB');
});
