import { computed, effect, inject, signal, untracked } from '@angular/core';
import type { RequestDetail } from '../../../shared/contracts/requests.contract.ts';
import { ApiError } from '../api/api-error.ts';
import type { Query } from '../api/query.ts';
import { LetterSender } from '../letters/letter-sender.ts';
import { RequestPapers } from '../requests/request-papers.ts';
import { RequestsState } from '../requests/requests.state.ts';
import { SendQueue } from './send-queue.ts';

/** Works through the queue, one letter at a time. */
export class QueueRunner {
  readonly #papers = inject(RequestPapers);
  readonly #queue = inject(SendQueue);
  readonly #requests = inject(RequestsState);
  readonly #sender = inject(LetterSender);
  readonly #next = computed(() => this.#queryAt(1));

  readonly current = computed(() => this.#queryAt(0));
  readonly request = computed(() => this.current()?.value());
  readonly outgoing = computed(() => {
    const request = this.request();
    return request?.status === 'draft' ? this.#papers.draft(request) : undefined;
  });
  readonly busy = signal(false);
  readonly error = signal('');

  constructor() {
    void this.#requests.list.refresh();
    // Loaded ahead: a browser opens a page only shortly after a tap.
    effect(() => {
      const next = this.#next();
      untracked(() => void next?.refresh());
    });
    effect(() => {
      const [id] = this.#queue.waiting();
      const isGone = this.request() ? !this.outgoing() : this.current()?.error()?.status === 404;
      if (id && isGone) untracked(() => this.#queue.pass(id, 'gone'));
    });
  }

  async markAndOpenNext(): Promise<void> {
    if (this.busy()) return;
    this.busy.set(true);
    this.error.set('');
    try {
      await this.#mark();
      await this.#openCurrent();
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      this.error.set(error.message);
    } finally {
      this.busy.set(false);
    }
  }

  skip(): void {
    const [id] = this.#queue.waiting();
    if (!id || this.busy()) return;
    this.error.set('');
    this.#queue.pass(id, 'skipped');
  }

  async #mark(): Promise<void> {
    const [request, outgoing] = [this.request(), this.outgoing()];
    if (!request || !outgoing) return;
    const channel = this.#sender.lastHandOver(outgoing)?.channel ?? outgoing.channels[0];
    await this.#requests.record(request.id, 'send', { channel });
    this.#queue.pass(request.id, 'sent');
  }

  async #openCurrent(): Promise<void> {
    if (!this.request()) await this.current()?.refresh();
    const outgoing = this.outgoing();
    if (outgoing?.channels[0]) await this.#sender.handOver(outgoing, outgoing.channels[0]);
  }

  #queryAt(position: number): Query<RequestDetail> | undefined {
    const id = this.#queue.waiting()[position];
    return id ? this.#requests.one(id) : undefined;
  }
}
