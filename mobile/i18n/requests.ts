import { defineTexts } from './texts';

export const requests = defineTexts({ en: {}, zh: {} });
