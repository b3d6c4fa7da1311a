import { defineTexts } from './texts';

export const findings = defineTexts({ en: {}, zh: {} });
