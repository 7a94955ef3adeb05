import { strToU8, zipSync } from 'fflate';

/** One page with one line of ASCII text. Readers rebuild the cross-reference table that it lacks. */
export function createPdf(text) {
  const content = `BT /F1 12 Tf 72 720 Td (${text}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj`);

  return Buffer.from(['%PDF-1.4', ...objects, 'trailer\n<< /Root 1 0 R >>', '%%EOF'].join('\n'));
}

export function createDocx(text) {
  const namespace = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
  const xml = `<w:document xmlns:w="${namespace}"><w:body><w:p><w:r><w:t>${text}</w:t></w:r></w:p></w:body></w:document>`;

  return Buffer.from(zipSync({ 'word/document.xml': strToU8(xml) }));
}
