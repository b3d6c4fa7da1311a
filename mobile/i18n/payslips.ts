import { defineTexts } from './texts';

export const payslips = defineTexts({ en: {}, zh: {} });
