/** The real server on a store of its own, with a real SMTP listener. PostgreSQL when TEST_DATABASE_URL is set. */
import { hash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { startSession } from '../../../scripts/start-session';
import { commandsOn } from '../../src/control/commands';
import { buildApp } from '../../src/http/app';
import { runDueJobs } from '../../src/jobs/queue/run';
import { readReceipt } from '../../src/jobs/read-receipt';
import { setPassword } from '../../src/services/accounts/passwords';
import { type Backend, createBackend } from '../../src/services/backend';
import { readFile } from '../../src/services/files/readings';
import { openDatabase } from '../../src/storage/open';
import { files } from '../../src/storage/schema/files';
import { employees } from '../../src/storage/schema/organisation';
import { addSampleCompany, importSheets } from './store';
import { checkAnswers } from './check-answers';
import type { Control, ReceivedMail } from './company';
import { createMigratedStore } from './migrated-store';
import { deliverDueMail } from './mail';
import { promptReader } from './prompt-reader';
import { password } from './sample-company';
import { startSmtp } from './smtp';

/** A test that is busy compiling would miss the closing of an idle connection, and then reuse it. */
export const keepAliveTimeout = 30 * 60_000;

/** Grey bars that follow from the text, so that equal texts give equal files and others do not. */
function drawReceipt(text: string): Promise<Buffer> {
  return sharp(hash('sha256', text, 'buffer'), { raw: { width: 2, height: 16, channels: 1 } })
    .resize(600, 800, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
}

function controlOf(backend: Backend, received: ReceivedMail[]): Omit<Control, 'setClock'> {
  const people = (where) =>
    backend.database.connect(async ({ orm }) => orm.select().from(employees).where(where));
  return {
    async createCompany(sheets, withPasswords) {
      const { id: orgId, code } = await addSampleCompany(backend, sheets);
      const ids = (await people(eq(employees.orgId, orgId))).map(({ id }) => id);
      if (withPasswords) await setPassword(backend, ids, password);
      return code;
    },
    importSheets: (org, sheets) => importSheets(backend, sheets, { org }),
    async session(email) {
      const [{ id }] = await people(eq(employees.email, email));
      return { id, token: await startSession(backend, id) };
    },
    recordAsPaid: (org, lines) => commandsOn(backend).releaseHold({ org, lines }),
    emailOf: async (id) => (await people(eq(employees.id, id)))[0].email,
    async mailTo(email) {
      await deliverDueMail(backend);
      return received.filter(({ to }) => to === email);
    },
    readReceipts: () => runDueJobs(backend, { readReceipt }),
    async readReceiptsOf(employeeId) {
      const owned = await backend.database.connect(async ({ orm }) =>
        orm.select().from(files).where(eq(files.ownerId, employeeId)),
      );
      for (const { id } of owned) await readFile(backend, id);
    },
    drawReceipt: async (text) => (await drawReceipt(text)).toString('base64'),
  };
}

export async function startTestServer({ webFolder, port = 0 }: { webFolder?: string; port?: number } = {}) {
  const store = await createMigratedStore(process.env.TEST_DATABASE_URL);
  const smtp = await startSmtp();
  const database = await openDatabase(store, console.error);
  let clockOffset = 0;
  const backend = createBackend({
    ...store,
    database,
    // Standard output is kept for the line that gives the server's address.
    log: { info: () => undefined, warn: console.error, error: console.error },
    publicUrl: 'http://localhost',
    smtpUrl: smtp.url,
    now: () => new Date(Date.now() + clockOffset),
  });
  backend.receiptReader = promptReader();
  const app = await buildApp(backend, { webFolder });
  checkAnswers(app);
  app.server.keepAliveTimeout = keepAliveTimeout;
  const url = await app.listen({ host: '127.0.0.1', port });
  backend.publicUrl = url;

  const control: Control = {
    ...controlOf(backend, smtp.received),
    async setClock(moment) {
      clockOffset = moment ? Date.parse(moment) - Date.now() : 0;
    },
  };
  async function stop() {
    await app.close();
    backend.mailer.close();
    backend.receiptReader.stop();
    backend.receiptViewer.stop();
    backend.printer.stop();
    await database.close();
    await smtp.stop();
    await store.remove();
  }
  return { url, backend, control, stop, http: app.server };
}
