import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNodeFileSystem } from '../../dev/node/nodeFileSystem';
import { buildPdf } from '../../test/documents/buildPdf';
import { createTemporaryDirectory } from '../../test/support/testPhone';
import { extractPages } from '.';

function readFixture(fileName) {
  return readFileSync(join(__dirname, '../../test/documents', fileName));
}

/** Leaves out Arabic vowel marks, because a PDF has no Unicode value for a stacked pair of them. */
function splitWords(text) {
  return text
    .replace(/[\u064B-\u0652]/g, '')
    .trim()
    .split(/\s+/);
}

async function extractTexts(fileName, content, sizeBytes?) {
  const directory = createTemporaryDirectory();
  writeFileSync(join(directory, fileName), content);
  if (sizeBytes) truncateSync(join(directory, fileName), sizeBytes);
  const texts = [];
  await extractPages(createNodeFileSystem(directory), {
    path: fileName,
    fileName,
    onPage: async page => texts.push(page.text),
  });
  return texts;
}

describe('a PDF', () => {
  it('keeps its page numbers when a page has no text', async () => {
    expect(await extractTexts('a.pdf', buildPdf(['One', '', 'Three']))).toEqual([
      'One',
      '',
      'Three',
    ]);
  });

  it('includes what was typed into a form field', async () => {
    expect(await extractTexts('a.pdf', buildPdf(['Name:'], { fieldValue: 'Alice' }))).toEqual([
      'Name:\nAlice',
    ]);
  });

  it('is recognized without its extension', async () => {
    expect(await extractTexts('download', buildPdf(['One']))).toEqual(['One']);
  });

  it.each(['arabic', 'hebrew'])('in %s has its words in reading order', async name => {
    const [text] = await extractTexts('a.pdf', readFixture(`${name}.pdf`));

    expect(splitWords(text)).toEqual(splitWords(String(readFixture(`${name}.txt`))));
  });

  it('in CJK has its characters in reading order', async () => {
    const [text] = await extractTexts('a.pdf', readFixture('cjk.pdf'));

    expect(text.replace(/\s/g, '')).toBe(String(readFixture('cjk.txt')).replace(/\s/g, ''));
  });
});

const TEXT = 'Größe,名前\n12,Rex';

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a BOM', Buffer.from(`\uFEFF${TEXT}`)],
  ['UTF-16 LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
  ['UTF-16 BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
  ['CRLF', Buffer.from(TEXT.replace('\n', '\r\n'))],
])('reads a text file in %s', async (_encoding, content) => {
  expect(await extractTexts('a.csv', content)).toEqual([TEXT]);
});

it.each([
  ['document_locked', 'a.pdf', buildPdf(['Secret'], { isLocked: true })],
  ['document_scanned', 'a.pdf', buildPdf(['', ''])],
  ['document_damaged', 'a.pdf', buildPdf(['One']).subarray(0, 60)],
  ['document_too_long', 'a.pdf', buildPdf(Array(1001).fill('Page'))],
  ['document_empty', 'a.pdf', ''],
  ['document_empty', 'a.txt', ' \r\n'],
  ['document_unsupported', 'a.docx', 'PK\x03\x04\0\0'],
])('refuses with %s for %s', async (code, fileName, content) => {
  await expect(extractTexts(fileName, content)).rejects.toMatchObject({ code });
});

it('reads a long text file without loss', async () => {
  const text = '犬と猫。'.repeat(30_000);

  expect((await extractTexts('a.txt', text)).join('')).toBe(text);
});

it('refuses a file over the size limit', async () => {
  await expect(extractTexts('a.txt', 'x', 60e6)).rejects.toMatchObject({
    code: 'document_too_large',
  });
});
