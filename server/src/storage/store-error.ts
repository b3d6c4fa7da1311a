/** The store cannot be used as asked. The message tells the operator why, and holds nothing secret. */
export class StoreError extends Error {}

export class FolderInUse extends StoreError {
  constructor(dataFolder: string) {
    super(`Another process is using ${dataFolder}.`);
  }
}

export class DatabaseBusy extends StoreError {
  constructor() {
    super('The database is too busy to take a write. Try again later.');
  }
}
