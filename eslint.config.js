import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/tests/**', 'e2e/**', 'playwright.config.ts'];

/** What is shipped reaches no tooling, and app and server meet only in core. */
const outsideProduct = {
  regex: '(^|/)(bench|scripts|e2e|tests|server|mobile)/',
  message: 'The product imports only core and its own workspace.',
};

/** Imports run one way: cli → http and jobs → services → storage, app → components → hooks → services, all → core. */
function forbidImports(files, regex, message) {
  const patterns = [outsideProduct, ...(regex ? [{ regex, message }] : [])];
  return { files, ignores: tests, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/', 'data/', '.demo/']),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['mobile/**'],
    // tsc resolves imports, with the platform twins and package exports that this plugin cannot follow.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    // Drizzle's column builders have types with no short name.
    files: ['server/src/storage/{columns.ts,schema/*.ts}'],
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: tests, rules: { '@typescript-eslint/no-explicit-any': 'off' } },
  forbidImports(['server/src/**', 'mobile/**']),
  forbidImports(
    ['core/src/**'],
    '^(?!\\.|zod$|date-fns|decimal\\.js$|i18n-js$)',
    'Core is pure: no I/O, no platform.',
  ),
  forbidImports(['server/src/storage/**'], '/(services|http|cli|mail)/|/jobs/', 'Storage knows only core.'),
  forbidImports(
    ['server/src/spreadsheets/**'],
    '/(services|http|cli|storage|mail|jobs)/',
    'Spreadsheets know only core.',
  ),
  forbidImports(
    ['server/src/receipts/**'],
    '/(services|http|cli|storage|mail|jobs)/',
    'Receipts know only core.',
  ),
  forbidImports(
    ['server/src/printing/**', 'server/src/pdf/**'],
    '/(services|http|cli|storage|mail|jobs)/',
    'Printing knows only core.',
  ),
  forbidImports(['server/src/mail/**'], '/(services|http|cli|storage|jobs)/', 'Mail knows only core.'),
  forbidImports(
    ['server/src/services/**'],
    '/(http|cli|jobs)/|\\.\\./jobs$|^(fastify|drizzle-orm)',
    'Services know neither HTTP nor SQL, and add jobs through job-queue.',
  ),
  forbidImports(['server/src/jobs/**'], '/(storage|http|cli)/|^(fastify|drizzle-orm)', 'Jobs call services.'),
  forbidImports(
    ['server/src/jobs/queue/**'],
    '/(http|cli|mail)/|^\\.\\./?(\\w[^/]*)?$|^(fastify|drizzle-orm)',
    'The queue knows no particular job.',
  ),
  forbidImports(['server/src/http/**'], '/(storage|cli)/|/jobs(/|$)|^drizzle-orm', 'Routes call services.'),
  forbidImports(
    ['mobile/{services,i18n,constants}/**'],
    '/(app|components|contexts|hooks)/',
    'Services, texts and tokens know no React tree.',
  ),
  forbidImports(['mobile/{hooks,contexts}/**'], '/(app|components)/', 'Hooks know no components.'),
  forbidImports(['mobile/components/**'], '/app/', 'Components know no routes.'),
);
