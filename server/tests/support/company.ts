/** A fresh organisation on a test server, whether that server is in this process or another. */
import { Client } from './client';
import { type Sheets, password } from './sample-company';

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
}

/** What a test may do to its server besides calling the API. Arguments and answers are plain JSON. */
export interface Control {
  /** Answers the organisation's code. Each given sheet replaces the sample's. */
  createCompany(sheets: Sheets, withPasswords: boolean): Promise<string>;
  importSheets(org: string, sheets: Sheets): Promise<any>;
  session(email: string): Promise<{ token: string; id: string }>;
  emailOf(employeeId: string): Promise<string>;
  /** As `export claims --already-paid` does with these rows. */
  recordAsPaid(org: string, lines: any[]): Promise<unknown>;
  /** Delivers what is queued first. */
  mailTo(email: string): Promise<ReceivedMail[]>;
  /** Reads the files that wait, as a running server would by itself. */
  readReceipts(): Promise<void>;
  /** Only one person's, on a server where other tests leave photos that nobody needs read. */
  readReceiptsOf(employeeId: string): Promise<void>;
  /** A JPEG in base64. */
  drawReceipt(text: string): Promise<string>;
  /** The server's clock runs on from this moment; null puts it right again. */
  setClock(moment: string | null): Promise<void>;
}

export class Company {
  url: string;
  control: Control;
  code: string;
  password = password;
  clients = new Map<string, Promise<Client>>();

  constructor(url, control, code) {
    this.url = url;
    this.control = control;
    this.code = code;
  }

  static async create(url: string, control: Control, { sheets = {}, withPasswords = true } = {}) {
    return new Company(url, control, await control.createCompany(sheets, withPasswords));
  }

  email(who: string) {
    return `${who}@${this.code}.example.com`;
  }

  clientWith(token: string | null, id = '') {
    return new Client(this.url, token, id, async (text) =>
      Buffer.from(await this.control.drawReceipt(text), 'base64'),
    );
  }

  get nobody() {
    return this.clientWith(null);
  }

  /** `as('manager')` is signed in as manager@…, in one session however often it is asked for. */
  as(who: string): Promise<Client> {
    const client =
      this.clients.get(who) ??
      this.control.session(this.email(who)).then(({ token, id }) => this.clientWith(token, id));
    this.clients.set(who, client);
    return client;
  }

  /** Answers the report, and throws if it has problems. */
  async import(sheets: Sheets) {
    const report = await this.control.importSheets(this.code, sheets);
    if (report.problems.length > 0) throw new Error(JSON.stringify(report.problems));
    return report;
  }

  mailTo(who: string) {
    return this.control.mailTo(this.email(who));
  }

  /** Has the first approver of each remaining step approve, and answers the request as the last one saw it. */
  async approveFully(request) {
    let current = request;
    while (current.status === 'pending') {
      const email = await this.control.emailOf(current.waitingOn.approvers[0].id);
      current = await (await this.as(email.split('@')[0])).act(current, 'approve');
    }
    return current;
  }

  async approvedTrip(who = 'employee', overrides = {}) {
    return this.approveFully(await (await this.as(who)).submitTrip(overrides));
  }
}
