/** A PDF of one empty page. `length` pads it to so many bytes. */
export function blankPdf({ length = 0 } = {}) {
  const start = `%PDF-1.4\n1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 200 280]>>endobj\n`;
  const end = 'trailer<</Root 1 0 R>>\n%%EOF\n';
  return start.padEnd(length - end.length) + end;
}

/** The smallest e-invoice, which is read in a moment. */
export function invoiceXml(number: string, total = 95) {
  return `<Invoice><ID>${number}</ID><IssueDate>2026-03-05</IssueDate><DocumentCurrencyCode>CNY</DocumentCurrencyCode>
<LegalMonetaryTotal><PayableAmount>${total}</PayableAmount></LegalMonetaryTotal></Invoice>`;
}
