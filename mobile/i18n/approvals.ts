import { defineTexts } from './texts';

export const approvals = defineTexts({ en: {}, zh: {} });
