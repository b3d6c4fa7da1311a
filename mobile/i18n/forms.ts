import { defineTexts } from './texts';

export const forms = defineTexts({ en: {}, zh: {} });
