import { inject, Service } from '@angular/core';
import * as z from 'zod/mini';
import type { Authority } from '../../../shared/contracts/authorities.contract.ts';
import {
  complaintItemSchema,
  type Complaint,
  type ComplaintChange,
  type ComplaintItem,
  type NewComplaint,
} from '../../../shared/contracts/complaints.contract.ts';
import type { ComplaintStepKind } from '../../../shared/rules/complaint-steps.ts';
import { MINUTE } from '../../../utils/instant.ts';
import { ApiClient } from '../api/api-client.ts';
import type { Query } from '../api/query.ts';
import { ServerData } from '../api/server-data.ts';
import { RequestsState } from '../requests/requests.state.ts';

const PDF_TIMEOUT_MS = 5 * MINUTE;

function pathOf(id: string): string {
  return `/complaints/${encodeURIComponent(id)}`;
}

@Service()
export class ComplaintsState {
  readonly #api = inject(ApiClient);
  readonly #data = inject(ServerData);
  readonly #requests = inject(RequestsState);

  readonly list = this.#data.query<ComplaintItem[]>('/complaints', 'always');
  readonly authorities = this.#data.query<Authority[]>('/authorities', 'always');

  one(id: string): Query<Complaint> {
    return this.#data.query(pathOf(id), 'recent');
  }

  async create(complaint: NewComplaint): Promise<Complaint> {
    return this.#take(await this.#api.post('/complaints', complaint));
  }

  async change(id: string, change: ComplaintChange): Promise<Complaint> {
    return this.#take(await this.#api.patch(pathOf(id), change));
  }

  async record(id: string, step: ComplaintStepKind | 'undo', body: object): Promise<void> {
    const { requestId } = this.#take(await this.#api.post(`${pathOf(id)}/${step}`, body));
    void this.#requests.one(requestId).refresh();
    void this.#requests.list.refresh();
  }

  async remove(id: string): Promise<void> {
    await this.#api.delete(pathOf(id));
    this.list.update((items) => items.filter((item) => item.id !== id));
    this.one(id).set(undefined);
  }

  /** Building it shows which files have to be sent separately, so the complaint is read again. */
  async pdf(id: string): Promise<Blob> {
    const pdf = await this.#api.download(`${pathOf(id)}/pdf`, PDF_TIMEOUT_MS);
    await this.one(id).refresh();
    return pdf;
  }

  chaserPdf(id: string): Promise<Blob> {
    return this.#api.download(`${pathOf(id)}/chaser/pdf`);
  }

  #take(complaint: Complaint): Complaint {
    const item = z.parse(complaintItemSchema, complaint);
    this.one(item.id).set(complaint);
    this.list.update((items) =>
      [item, ...items.filter(({ id }) => id !== item.id)].sort((a, b) =>
        b.createdAt.localeCompare(a.createdAt),
      ),
    );
    return complaint;
  }
}
