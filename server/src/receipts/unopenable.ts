export type UnopenableCause = 'locked' | 'damaged' | 'notAnInvoice' | 'tooManyPages' | 'tooLargeUnpacked';

/** A file that nobody could view as a receipt. */
export class Unopenable extends Error {
  constructor(readonly why: UnopenableCause) {
    super(`The file cannot be opened: ${why}`);
  }
}
