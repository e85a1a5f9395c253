import { createFileName } from './sharing';

it.each([
  ['../../etc/passwd', 'etc passwd.md'],
  ['旅行の計画?', '旅行の計画.md'],
  ['???', 'Atoll.md'],
])('names the export of "%s" %s', (title, expected) => {
  expect(createFileName(title, 'md')).toBe(expected);
});
