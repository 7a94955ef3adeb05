import { strToU8, zipSync } from 'fflate';

export { createPdf } from '../../dev/pdf.ts';

export function createDocx(text) {
  const namespace = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
  const xml = `<w:document xmlns:w="${namespace}"><w:body><w:p><w:r><w:t>${text}</w:t></w:r></w:p></w:body></w:document>`;

  return Buffer.from(zipSync({ 'word/document.xml': strToU8(xml) }));
}
