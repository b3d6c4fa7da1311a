import { defineTexts } from './texts';

export const signIn = defineTexts({ en: {}, zh: {} });
