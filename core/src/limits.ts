/** Every stated limit, read by the forms, the API and the importer alike. */
export const limits = {
  linesPerClaim: 200,
  receiptsPerLine: 10,
  /** Exclusive. Twelve digits with the cents, so every amount is exact as a JSON number. */
  amount: 1e10,
  /** Exclusive. Fifteen digits with ten decimal places, for the same reason. */
  rate: 1e5,
  amountPlaces: 2,
  ratePlaces: 10,
  /** Of each currency, in `/reference`. A device asks for an older one when a line needs it. */
  recentRates: 40,
  attendees: 1000,
  spanDays: 366,
  /** After the destination. */
  stops: 9,
  text: 500,
  title: 100,
  shortestReason: 5,
  commentsPerRequest: 200,
  shortestPassword: 8,
  passwordBytes: 72,
  jsonBytes: 1024 * 1024,
  imagePixels: 1600,
  imageBytes: 1024 * 1024,
  /** What the app aims under, so that a receipt is within 1 MB however a megabyte is counted. */
  imageTargetBytes: 1_000_000,
  pdfBytes: 5 * 1024 * 1024,
  documentPages: 100,
  /** Of an OFD, which is a zip, and of a PDF's attachment. */
  unpackedBytes: 30 * 1024 * 1024,
  importFileBytes: 50 * 1024 * 1024,
  dashboardName: 40,
  dashboardCards: 20,
  dashboardsPerEmployee: 50,
  /** That one call names for a batch. */
  chosenClaims: 10_000,
  pageSize: 20,
} as const;
