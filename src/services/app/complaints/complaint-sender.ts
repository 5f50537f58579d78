import { inject, Service, signal } from '@angular/core';
import type { Complaint } from '../../../shared/contracts/complaints.contract.ts';
import type { Channel } from '../../../shared/rules/channels.ts';
import type { Outgoing } from '../letters/letter-sender.ts';
import { ComplaintsState } from './complaints.state.ts';

const CHANNELS = { online: 'form', email: 'email', paper: 'post' } as const;

/** Says what goes to the authority next, and by which way. */
@Service()
export class ComplaintSender {
  readonly #complaints = inject(ComplaintsState);
  readonly #building = signal(false);

  readonly building = this.#building.asReadonly();

  /** A draft's own letter, or the chaser once it is due. Its first channel is the main way. */
  outgoing({ id, status, outdated, authority, letter, chaser }: Complaint): Outgoing | undefined {
    if (outdated || (status !== 'draft' && !chaser)) return undefined;
    const byMail: Channel[] = authority.email ? ['email'] : [];
    // A complaint form is no place for a reminder.
    const channels: Channel[] = chaser
      ? [...byMail, 'post']
      : [CHANNELS[authority.channel], ...byMail];
    return {
      key: [id, authority.id, chaser?.letter.date].join('/'),
      letter: chaser?.letter ?? letter,
      recipient: { email: authority.email, formUrl: authority.complaintUrl, address: null },
      channels: [...new Set(channels)],
      fileName: chaser ? 'complaint-reminder.pdf' : 'complaint.pdf',
      pdf: () => (chaser ? this.#complaints.chaserPdf(id) : this.pdf(id)),
    };
  }

  async pdf(id: string): Promise<Blob> {
    this.#building.set(true);
    try {
      return await this.#complaints.pdf(id);
    } finally {
      this.#building.set(false);
    }
  }
}
