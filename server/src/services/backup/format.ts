/**
 * A backup is a series of named entries, in this order:
 *   manifest.json                  the format, the schema's level and each table's columns
 *   records/TABLE/PAGE.jsonl       one row a line
 *   files/STORAGE_ID               receipts and attachments
 *   summary.json                   sequences and counts; its presence shows that nothing was cut off
 */
import { z } from 'zod';

export interface BackupEntry {
  name: string;
  bytes: Buffer;
}

export const backupFormat = 1;

export const manifestSchema = z.object({
  program: z.literal('expense-approval'),
  format: z.int(),
  level: z.int().positive(),
  takenAt: z.iso.datetime(),
  columns: z.record(z.string(), z.array(z.string())),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const summarySchema = z.object({
  records: z.int(),
  files: z.int(),
  sequences: z.array(z.object({ name: z.string(), lastValue: z.string().nullable() })),
});
export type Summary = z.infer<typeof summarySchema>;
