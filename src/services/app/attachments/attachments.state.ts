import { inject, Service } from '@angular/core';
import type {
  Attachment,
  AttachmentOwner,
} from '../../../shared/contracts/attachments.contract.ts';
import { ApiClient } from '../api/api-client.ts';
import { isApiError } from '../api/api-error.ts';
import type { Query } from '../api/query.ts';
import { ServerData } from '../api/server-data.ts';

@Service()
export class AttachmentsState {
  readonly #api = inject(ApiClient);
  readonly #data = inject(ServerData);

  of({ ownerType, ownerId }: AttachmentOwner): Query<Attachment[]> {
    return this.#data.query(
      `/attachments?${new URLSearchParams({ ownerType, ownerId })}`,
      'recent',
    );
  }

  content({ id }: Pick<Attachment, 'id'>): Promise<Blob> {
    return this.#api.download(`/attachments/${id}`);
  }

  async remove(attachment: Attachment): Promise<void> {
    await this.#api.delete(`/attachments/${attachment.id}`).catch((error: unknown) => {
      if (!isApiError(error, 'not_found')) throw error;
    });
    this.of(attachment).update((list) => list.filter(({ id }) => id !== attachment.id));
  }
}
