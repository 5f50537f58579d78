import * as fc from 'fast-check';
import { createHash, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { attach, pdfOfSize } from '../support/attachments.ts';
import { createClient, PASSWORD } from '../support/client.ts';

const WRITERS = 6;
const PLAN = fc.record({
  fileSizes: fc.array(fc.integer({ min: 1000, max: 1_500_000 }), { minLength: 1, maxLength: 3 }),
  reply: fc.constantFrom('answered', 'refused', 'partial'),
  deletesFile: fc.boolean(),
});
const PLANS = await fc.sample(PLAN, 1000);

export const checksum = (bytes) => createHash('sha256').update(bytes).digest('hex');

/**
 * Users who sign up, write, send and upload without pause. Each notes what was acknowledged, and
 * repeats a failed write with the same key, as the app does.
 */
export class Workload {
  people = [];
  acknowledged = 0;
  /** `{ status, code, waitedMs }` of each failed try. Status 0 is a lost connection. */
  failures = [];
  #url;
  #writers;
  #isEnding = false;
  #isOver = false;

  constructor(url, { onTestFinished }) {
    this.#url = url;
    onTestFinished(() => void (this.#isOver = true));
    this.#writers = Promise.all(Array.from({ length: WRITERS }, () => this.#keepWriting()));
    this.#writers.catch(() => undefined);
  }

  /** Waits until the condition holds, and fails at once when a writer does. */
  async until(condition) {
    while (!condition() && !this.#isOver) await Promise.race([setTimeout(2), this.#writers]);
  }

  untilMoreWrites(count) {
    const goal = this.acknowledged + count;
    return this.until(() => this.acknowledged >= goal);
  }

  /** Each writer finishes what they have begun. */
  end() {
    this.#isEnding = true;
    return this.#writers;
  }

  async #keepWriting() {
    while (!this.#isEnding) await this.#live(PLANS[this.people.length % PLANS.length]);
  }

  /** `ifDone` is the status by which a repeat learns that its first try went through. */
  async #write(call, ifDone) {
    const key = { 'idempotency-key': randomUUID() };
    for (let isRepeat = false; ; isRepeat = true) {
      if (this.#isOver) throw new Error('The test is over');
      const start = performance.now();
      const { status, body } = await call(key).catch(() => ({ status: 0, body: {} }));
      if ((status >= 200 && status < 300) || (isRepeat && status === ifDone)) {
        this.acknowledged += 1;
        return body;
      }
      if (status !== 0 && status !== 503) throw new Error(`${status} ${JSON.stringify(body)}`);
      this.failures.push({ status, code: body.code, waitedMs: performance.now() - start });
      await this.#untilReachable();
    }
  }

  /** Thousands of uploads tried on a closed port would fill this process's memory. */
  async #untilReachable() {
    const connects = () => fetch(this.#url, { method: 'HEAD' }).then(Boolean, () => false);
    do await setTimeout(200);
    while (!this.#isOver && !(await connects()));
  }

  async #live({ fileSizes, reply, deletesFile }) {
    const person = { email: `${randomUUID()}@example.com`, status: reply, files: {} };
    this.people.push(person);
    const enter = (way) => () =>
      createClient(this.#url).post(`/auth/${way}`, { email: person.email, password: PASSWORD });
    const { token } = await this.#write(enter('signup'), 409);
    person.token = token ?? (await this.#write(enter('login'))).token;

    const user = createClient(this.#url, person.token);
    const post = (path, body, ifDone) => this.#write((key) => user.post(path, body, key), ifDone);
    await this.#write(() => user.patch('/users/me', { fullName: person.email, country: 'FR' }));
    const company = await post('/companies', { name: 'Shop', privacyEmail: 'a@example.com' });
    const draft = { companyId: company.id, type: 'access', identifiers: [person.email] };
    const { id } = await post('/requests?force=true', draft);
    person.requestId = id;
    await post(`/requests/${id}/send`, {});
    for (const bytes of fileSizes.map((size) => pdfOfSize(size))) {
      const attachment = await this.#write((key) => attach(user, { ownerId: id, bytes }, key));
      person.files[attachment.id] = checksum(bytes);
    }
    await post(`/requests/${id}/replies`, { kind: reply });
    if (!deletesFile) return;
    const [first] = Object.keys(person.files);
    await this.#write(() => user.delete(`/attachments/${first}`), 404);
    Reflect.deleteProperty(person.files, first);
  }
}
