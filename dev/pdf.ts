/** One page of ASCII text without parentheses. Readers rebuild the cross-reference table that it lacks. */
export function createPdf(text: string): Buffer {
  const lines = text.split('\n').map((line) => `(${line}) Tj T*`);
  const content = `BT /F1 12 Tf 18 TL 72 720 Td ${lines.join(' ')} ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ].map((object, index) => `${index + 1} 0 obj\n${object}\nendobj`);

  return Buffer.from(['%PDF-1.4', ...objects, 'trailer\n<< /Root 1 0 R >>', '%%EOF'].join('\n'));
}
