import { defineTexts } from './texts';

export const dashboards = defineTexts({ en: {}, zh: {} });
