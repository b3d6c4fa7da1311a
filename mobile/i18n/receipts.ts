import { defineTexts } from './texts';

export const receipts = defineTexts({ en: {}, zh: {} });
