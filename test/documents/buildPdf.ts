const PASSWORD_HASH = '0'.repeat(64);
const ENCRYPTION_ENTRIES = `/Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O <${PASSWORD_HASH}> /U <${PASSWORD_HASH}> >> /ID [<00> <00>]`;
const FIRST_PAGE_OBJECT_NUMBER = 4;

function createPageObjects(
  text: string,
  objectNumber: number,
  fieldValue: string | undefined
): string[] {
  const lines = text.match(/.{1,90}(?:\s|$)/g) ?? [];
  const content = `BT /F 10 Tf 14 TL 40 800 Td ${lines.map(line => `(${line.trim()}) '`).join(' ')} ET`;
  const annotations = fieldValue
    ? `/Annots [<< /Subtype /Widget /FT /Tx /T (name) /V (${fieldValue}) /Rect [0 0 90 20] >>]`
    : '';
  return [
    `<< /Type /Page ${annotations} /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> >> /Contents ${objectNumber + 1} 0 R >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
  ];
}

/** Each text is ASCII without parentheses. An empty one makes a page without a text layer. */
export function buildPdf(
  pageTexts: string[],
  { isLocked = false, fieldValue }: { isLocked?: boolean; fieldValue?: string } = {}
): Buffer {
  const pageObjectNumbers = pageTexts.map((_text, index) => FIRST_PAGE_OBJECT_NUMBER + index * 2);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageTexts.length} /Kids [${pageObjectNumbers.map(number => `${number} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageTexts.flatMap((text, index) =>
      createPageObjects(text, pageObjectNumbers[index], fieldValue)
    ),
  ];
  return encodePdf(objects, isLocked ? ENCRYPTION_ENTRIES : '');
}

/** One page that is a picture. `rows` has its gray values, and `matrix` is how the page draws it. */
export function buildScannedPdf(
  rows: number[][],
  { rotationDegrees = 0, matrix = '90 0 0 90 0 0' } = {}
): Buffer {
  const hexPixels = `${Buffer.from(rows.flat()).toString('hex')}>`;
  // The first transform is undone, so it must not affect the picture.
  const content = `q 0 1 -1 0 0 0 cm 0 0 9 9 re f Q q ${matrix} cm /Scan Do Q`;
  return encodePdf([
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Count 1 /Kids [3 0 R] >>',
    `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 90 90] /Rotate ${rotationDegrees} /Resources << /XObject << /Scan 5 0 R >> >> /Contents 4 0 R >>`,
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    `<< /Subtype /Image /Width ${rows[0].length} /Height ${rows.length} /ColorSpace /DeviceGray /BitsPerComponent 8 /Filter /ASCIIHexDecode /Length ${hexPixels.length} >>\nstream\n${hexPixels}\nendstream`,
  ]);
}

function encodePdf(objects: string[], trailerEntries: string = ''): Buffer {
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>`;
  return Buffer.from(`${body}${table}${trailer}\nstartxref\n${body.length}\n%%EOF`);
}

const STANDARD_CLAUSE =
  'The tenant keeps the premises in good order and reports any defect without delay. ';

/** A lease that is too long for one prompt, with pets on pages 6 and 11. */
export function createLeasePages(pageCount: number = 14): string[] {
  const pages = Array.from(
    { length: pageCount },
    (_page, index) => `Section ${index + 1}. ${STANDARD_CLAUSE.repeat(20)}`
  );
  pages[5] = 'Pets. The tenant may keep one dog under 25 kg after telling the landlord in writing.';
  pages[10] =
    'Charges. A dog requires a refundable deposit of $300, and adds $25 a month to the rent.';
  return pages;
}
