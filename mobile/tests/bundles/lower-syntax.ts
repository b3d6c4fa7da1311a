import { transformSync } from '@babel/core';

const newSyntax = /\bclass\b|\basync\b|\\[pP]\{|\(\?<|\/[a-z]*u[a-z]*[.,;)]/;

const include = [
  'transform-async-to-generator',
  'transform-block-scoping',
  'transform-class-properties',
  'transform-classes',
  'transform-named-capturing-groups-regex',
  'transform-private-methods',
  'transform-private-property-in-object',
  'transform-unicode-property-regex',
  'transform-unicode-regex',
];

function lower(code: string) {
  return transformSync(code, {
    presets: [['@babel/preset-env', { targets: { node: 'current' }, modules: false, include }]],
    cwd: import.meta.dirname,
    sourceType: 'script',
    configFile: false,
    compact: true,
  })!.code!;
}

/**
 * The newest Hermes that npm has as a program is older than the phone's, and reads no classes.
 * Module by module, since most need nothing and Babel is slow on a whole bundle.
 */
export function lowerSyntax(bundle: string) {
  const modules = bundle.split(/^(?=__d\()/m);
  return modules.map((code) => (newSyntax.test(code) ? lower(code) : code)).join('\n');
}
