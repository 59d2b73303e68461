import { getExportName } from './fileNames';

it.each([
  ['季度报告.pdf', '季度报告.pdf'],
  ['résumé 🎉.txt', 'résumé 🎉.txt'],
  ['../../etc/passwd', '__.._etc_passwd'],
  ['..', '_'],
  ['report [final].pdf', 'report _final_.pdf'],
  [`${'a'.repeat(251)}.pdf`, `${'a'.repeat(251)}.pdf`],
  [`${'🧑‍🚀'.repeat(100)}.PDF`, `${'🧑‍🚀'.repeat(22)}.PDF`],
])('exports %j as %j', (fileName, expectedName) => {
  expect(getExportName(fileName)).toBe(expectedName);
});
