export const documentTypes = {
  pdf: 'application/pdf',
  ofd: 'application/ofd',
  xml: 'application/xml',
} as const;

/** `mime` is one of `documentTypes`, or a picture's. */
export interface ReceiptFile {
  mime: string;
  bytes: Uint8Array;
}
