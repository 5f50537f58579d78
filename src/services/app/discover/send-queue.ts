import { computed, inject, Service } from '@angular/core';
import { RequestsState } from '../requests/requests.state.ts';
import { storedSignal } from './stored-signal.ts';

const EMPTY = { waiting: [] as string[], skipped: [] as string[], sent: 0 };

/** Which drafts are still to be sent. One that was sent or deleted elsewhere drops out. */
@Service()
export class SendQueue {
  readonly #list = inject(RequestsState).list;
  readonly #stored = storedSignal('form:send-queue', EMPTY);
  readonly #drafts = computed(
    () => new Set(this.#list.value()?.flatMap(({ id, status }) => (status === 'draft' ? id : []))),
  );

  readonly waiting = computed(() => this.#stillDrafts('waiting'));
  readonly skipped = computed(() => this.#stillDrafts('skipped'));
  readonly sent = computed(() => this.#stored.value().sent);

  /** Starts counting afresh. Letters that were still waiting follow the new ones. */
  start(ids: string[]): void {
    const waiting = [...new Set([...ids, ...this.#stored.value().waiting])];
    this.#stored.set({ ...EMPTY, waiting });
  }

  pass(id: string, outcome: 'sent' | 'skipped' | 'gone'): void {
    const { waiting, skipped, sent } = this.#stored.value();
    this.#stored.set({
      waiting: waiting.filter((other) => other !== id),
      skipped: outcome === 'skipped' ? [...skipped, id] : skipped,
      sent: outcome === 'sent' ? sent + 1 : sent,
    });
  }

  returnToSkipped(): void {
    this.#stored.set({ waiting: this.skipped(), skipped: [], sent: this.sent() });
  }

  #stillDrafts(part: 'waiting' | 'skipped'): string[] {
    return this.#stored.value()[part].filter((id) => this.#drafts().has(id));
  }
}
