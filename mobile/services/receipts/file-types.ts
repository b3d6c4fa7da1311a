export const pdfMime = 'application/pdf';

/** The files that are uploaded as they are, and whose pages the server draws, each with its extension. */
export const documentExtensions: Record<string, string> = {
  [pdfMime]: 'pdf',
  'application/ofd': 'ofd',
  'application/xml': 'xml',
};

export function isDocument(mime: string | undefined): boolean {
  return mime !== undefined && mime in documentExtensions;
}

export function isPicture(mime: string): boolean {
  return mime.startsWith('image/');
}

/** Few systems know the type of an OFD or a HEIC, and XML has two. */
export function mimeOf(name: string, declared = ''): string {
  const extension = /\.(\w+)$/.exec(name)?.[1]?.toLowerCase();
  if (extension === 'heic') return 'image/heic';
  const named = Object.keys(documentExtensions).find((mime) => documentExtensions[mime] === extension);
  return named ?? (declared === 'text/xml' ? 'application/xml' : declared);
}
