import { defineTexts } from './texts';

export const profile = defineTexts({ en: {}, zh: {} });
