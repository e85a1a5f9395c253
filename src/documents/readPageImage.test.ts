import './installPdfPolyfills';
import { getDocument } from 'unpdf/pdfjs';
import { buildScannedPdf } from '../../test/documents/buildPdf';
import { registerCleanup } from '../../test/support/cleanup';
import { readPageImage } from './readPageImage';

const ROWS = parseRows('123 456');

function parseRows(text) {
  return text.split(' ').map(row => Array.from(row, Number));
}

function listGrayRows({ pixels, width, height }) {
  return Array.from({ length: height }, (_row, y) =>
    Array.from({ length: width }, (_pixel, x) => pixels[(y * width + x) * 4])
  );
}

async function openScan(rows, options) {
  const data = new Uint8Array(buildScannedPdf(rows, options));
  const loadingTask = getDocument({ data, verbosity: 0 });
  registerCleanup(() => loadingTask.destroy());
  return loadingTask.promise;
}

it.each([
  [0, '123 456'],
  [90, '41 52 63'],
  [180, '654 321'],
  [270, '36 25 14'],
  [-90, '36 25 14'],
])('turns the picture of a page with /Rotate %i', async (rotationDegrees, expected) => {
  const pdf = await openScan(ROWS, { rotationDegrees });

  expect(listGrayRows(await readPageImage(pdf, 1))).toEqual(parseRows(expected));
});

it.each([
  ['turned', { matrix: '0 90 -90 0 90 0' }, '36 25 14'],
  ['from the bottom row up', { matrix: '90 0 0 -90 0 90' }, '456 123'],
  ['turned against /Rotate', { matrix: '0 90 -90 0 90 0', rotationDegrees: 90 }, '123 456'],
  ['slightly skewed', { matrix: '90 2 -2 90 0 0' }, '123 456'],
])('follows a page that draws its picture %s', async (_description, options, expected) => {
  const pdf = await openScan(ROWS, options);

  expect(listGrayRows(await readPageImage(pdf, 1))).toEqual(parseRows(expected));
});

it('turns every row of a picture that takes several steps', async () => {
  const rows = Array.from({ length: 600 }, (_row, y) =>
    Array.from({ length: 600 }, (_pixel, x) => (x + 3 * y) % 251)
  );
  const pdf = await openScan(rows, { rotationDegrees: 180 });

  const actualRows = listGrayRows(await readPageImage(pdf, 1));

  expect(Buffer.from(actualRows.flat()).equals(Buffer.from(rows.flat().reverse()))).toBe(true);
});

it('leaves no decoded picture in the page', async () => {
  const pdf = await openScan(ROWS);

  await readPageImage(pdf, 1);

  expect([...(await pdf.getPage(1)).objs]).toEqual([]);
});
