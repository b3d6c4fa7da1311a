import { sql } from 'drizzle-orm';
import type { Scope } from '../database';
import { register } from '../schema/register';
import { attachments, requests } from '../schema/requests';

/** For a file that was read after it was submitted. */
export async function addToRegisterSearch({ orm }: Scope, fileId: string, text: string): Promise<void> {
  await orm.execute(sql`
    update ${register} set search_text = search_text || E'\n' || ${text}
    where request_id in (select id from ${attachments} join ${requests}
      on (requests.id, requests.round) = (attachments.request_id, attachments.round) where file_id = ${fileId})`);
}
