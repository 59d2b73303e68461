import { createI18n } from './createI18n';
import { formatFileSize } from './formatFileSize';

it.each([
  [0, '0\u00A0B'],
  [999, '999\u00A0B'],
  [1024, '1\u00A0KB'],
  [2_516_582, '2.4\u00A0MB'],
  [1024 ** 2 - 1, '1\u00A0MB'],
  [150.4 * 1024 ** 2, '150\u00A0MB'],
  [1024 ** 3, '1\u00A0GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(createI18n().t, sizeBytes)).toBe(expectedText);
});

it('uses the decimal separator of the language', () => {
  expect(formatFileSize(createI18n('vi').t, 2_516_582)).toBe('2,4\u00A0MB');
});
