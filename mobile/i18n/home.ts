import { defineTexts } from './texts';

export const home = defineTexts({ en: {}, zh: {} });
