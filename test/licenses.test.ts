import { listLicenses } from '../scripts/licenses/listLicenses';
import storedLicenses from '../src/settings/licenses.json';

it('stores what `npm run generate:licenses` writes for the installed libraries', () => {
  expect(storedLicenses).toEqual(listLicenses());
});

it('gives FFmpeg the text of the LGPL and the address of its source', () => {
  const { text } = storedLicenses.find(({ name }) => name === 'FFmpeg');

  expect(text).toContain('GNU LESSER GENERAL PUBLIC LICENSE Version 2.1');
  expect(text).toMatch(/ffmpeg\.org\/releases\/ffmpeg-[\d.]+\.tar/);
});
