export interface LocalFile {
  uri: string;
  mime: string;
}

export interface SizedFile extends LocalFile {
  bytes: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A part of a picture, across its whole width. */
export interface Band extends Size {
  top: number;
}

/** A decoded picture, already upright. Encoding it anew leaves out all metadata, the location included. */
export interface Picture extends Size {
  /** A band always comes as a JPEG, which a PDF can hold as it is. */
  encode(size: Size, quality: number, band?: Band): Promise<SizedFile>;
  release(): void;
}

/** Why a file was not added to a draft. */
export type ReceiptError =
  | 'cameraDenied'
  | 'pickerFailed'
  | 'tooMany'
  | 'unsupported'
  | 'documentTooLarge'
  | 'unreadable'
  | 'notStored';

/** A file's bytes did not arrive, which says nothing against the file. */
export class ReadInterrupted extends Error {}

export type VaultName = 'receipts' | 'originals';

/** Where one user's receipts stay for as long as a draft on this device names them. */
export interface Vault {
  keep(fileId: string, file: LocalFile): Promise<void>;
  find(fileId: string): Promise<LocalFile | null>;
  list(): Promise<string[]>;
  remove(fileIds: readonly string[]): Promise<void>;
}
