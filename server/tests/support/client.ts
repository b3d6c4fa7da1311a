/** One person's calls to the API over real HTTP, with factories for ordinary requests. */
import { randomUUID } from 'node:crypto';

export const paths = { trip: 'trips', expense: 'claims', leave: 'leave-requests' };

export function pathOf(request) {
  return `/${paths[request.type]}/${request.id}`;
}

export class Client {
  url: string;
  token: string | null;
  /** The employee's id. */
  id: string;
  drawReceipt: (text: string) => Promise<Buffer>;

  constructor(url, token, id, drawReceipt) {
    this.url = url;
    this.token = token;
    this.id = id;
    this.drawReceipt = drawReceipt;
  }

  /** Answers `{status, body}` whatever the status. A Buffer is sent as it is. */
  async call(method, path, body?, headers = {}): Promise<{ status: number; body: any; headers: Headers }> {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(this.url + path, {
      method,
      headers: {
        ...(this.token ? { authorization: `Bearer ${this.token}` } : {}),
        ...(isJson ? { 'content-type': 'application/json' } : {}),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: answersJson ? JSON.parse(bytes.toString()) : bytes,
      headers: response.headers,
    };
  }

  /** Answers the body, and throws unless the call succeeded. */
  async ok(method, path, body?, headers = {}) {
    const answer = await this.call(method, path, body, headers);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  get(path) {
    return this.ok('GET', path);
  }

  reload(request) {
    return this.get(pathOf(request));
  }

  act(request, action, comment?) {
    return this.ok('POST', `${pathOf(request)}/${action}`, { version: request.version, comment });
  }

  tryTo(request, action, comment?, headers = {}) {
    return this.call('POST', `${pathOf(request)}/${action}`, { version: request.version, comment }, headers);
  }

  save(type, fields, { id = randomUUID(), version = 0 } = {}) {
    return this.ok('PUT', `/${paths[type]}/${id}`, { ...fields, version });
  }

  async submit(type, fields) {
    return this.act(await this.save(type, fields), 'submit');
  }

  tryUpload(bytes: Buffer, id?: string) {
    const boundary = randomUUID();
    const part = (disposition) => `--${boundary}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
    const body = Buffer.concat([
      Buffer.from((id ? `${part('name="id"')}${id}\r\n` : '') + part('name="file"; filename="receipt"')),
      bytes,
      Buffer.from(`\r\n--${boundary}--\r\n`),
    ]);
    return this.call('POST', '/files', body, { 'content-type': `multipart/form-data; boundary=${boundary}` });
  }

  /** Uploads a JPEG and answers its id. The same text gives the same bytes. */
  async receipt(text: string = randomUUID()): Promise<string> {
    const { status, body } = await this.tryUpload(await this.drawReceipt(text));
    if (status >= 300) throw new Error(`POST /files: ${status} ${JSON.stringify(body)}`);
    return body.id;
  }

  async idOf(list: 'cities' | 'leaveTypes', name: string): Promise<string> {
    return (await this.get('/reference'))[list].find((record) => record.name === name).id;
  }

  /** Beijing, 1–3 March 2027, within every standard of G3. */
  async tripFields(overrides = {}) {
    return {
      destinationCityId: await this.idOf('cities', 'Beijing'),
      purpose: 'Visit the Beijing distributor',
      startDate: '2027-03-01',
      endDate: '2027-03-03',
      transportClass: 'railSecond',
      hotelRate: 400,
      estimatedTotal: 3000,
      costCentre: 'CC-210',
      ...overrides,
    };
  }

  /** Each line defaults to a meal of 60 on 1 March 2027 with a receipt of its own. */
  async claimFields(lines: any[] = [{}], overrides = {}) {
    const complete = async (line) => ({
      id: randomUUID(),
      date: '2027-03-01',
      category: 'meal',
      amount: 60,
      currency: 'CNY',
      description: 'Lunch',
      receiptFileIds: line.receiptFileIds ?? [await this.receipt()],
      ...line,
    });
    return { title: 'March expenses', lines: await Promise.all(lines.map(complete)), ...overrides };
  }

  /** Annual leave on Monday 15 March 2027. */
  async leaveFields(overrides = {}) {
    const leaveTypeId = await this.idOf('leaveTypes', 'Annual leave');
    return { leaveTypeId, start: '2027-03-15', end: '2027-03-15', reason: 'Family visit', ...overrides };
  }

  async submitTrip(overrides = {}) {
    return this.submit('trip', await this.tripFields(overrides));
  }

  async submitClaim(lines?: any[], overrides = {}) {
    return this.submit('expense', await this.claimFields(lines, overrides));
  }

  async submitLeave(overrides = {}) {
    return this.submit('leave', await this.leaveFields(overrides));
  }
}
