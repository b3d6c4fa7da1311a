import { resolve } from 'node:path';
import { z } from 'zod';
import type { PhoneApp } from '../http/app-links';
import type { StoreAddress } from '../storage/open';
import { CommandFailure } from './failure';

export interface Settings extends StoreAddress {
  smtpUrl?: string;
  mailFrom?: string;
  publicUrl?: string;
  /** Addresses or ranges of the proxies whose X-Forwarded-* headers are believed. */
  trustProxy?: string[];
  phoneApp?: PhoneApp;
  logLevel: string;
}

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')], {
  error: 'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
});

/** keytool and Google Play print it with colons, and apksigner without. */
const fingerprint = z
  .string()
  .transform((text) => text.replace(/[\s:]/g, '').toUpperCase())
  .pipe(z.string().regex(/^[0-9A-F]{64}$/, 'must list SHA-256 fingerprints, such as 14:6D:E9:…'))
  .transform((digits) => digits.replace(/..\B/g, '$&:'));

const environment = z.object({
  // Not z.url(): an address that names a Unix socket has no host.
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' }),
  MAIL_FROM: z.string().regex(/^.*\S@\S.*$/, 'must look like "Expenses <expenses@example.com>"'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://expenses.example.com', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .transform((url) => new URL(url).origin),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(proxy)),
  APP_ID: z.string(),
  APPLE_TEAM_ID: z.string().regex(/^[0-9A-Z]{10}$/, 'must be ten capitals and digits, such as A1B2C3D4E5'),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprint)),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'must be debug, info, warn or error'),
});

function phoneAppOf(variables: Partial<z.output<typeof environment>>): PhoneApp | undefined {
  const { APP_ID: id = '', APPLE_TEAM_ID: appleTeamId, ANDROID_CERT_SHA256: androidFingerprints } = variables;
  if (!appleTeamId && !androidFingerprints) return undefined;
  if (!/^[\w-]+(\.[\w-]+)+$/.test(id))
    throw new CommandFailure('APP_ID must be that of the phone app, such as com.yourcompany.expenses.');
  return { id, appleTeamId, androidFingerprints };
}

/** An empty variable counts as unset. Messages never quote a value, which may hold a password. */
export function readSettings({ data }: { data: string }, variables = process.env): Settings {
  const parsed = environment
    .partial()
    .safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)));
  if (!parsed.success) {
    const problems = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new CommandFailure([...new Set(problems)].join(' '));
  }
  return {
    dataFolder: resolve(data),
    databaseUrl: parsed.data.DATABASE_URL,
    smtpUrl: parsed.data.SMTP_URL,
    mailFrom: parsed.data.MAIL_FROM,
    publicUrl: parsed.data.PUBLIC_URL,
    trustProxy: parsed.data.TRUST_PROXY,
    phoneApp: phoneAppOf(parsed.data),
    logLevel: parsed.data.LOG_LEVEL ?? 'info',
  };
}
