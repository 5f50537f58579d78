import { Component, computed, inject, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { AttachmentsState } from '../../../services/app/attachments/attachments.state.ts';
import { DeviceShare } from '../../../services/app/device/share.ts';
import { Feedback } from '../../../services/app/feedback.ts';
import type { ComplaintExhibit } from '../../../shared/contracts/complaints.contract.ts';
import { Notice } from '../components/notice.ts';

/** Names each file that the PDF could not take in, and offers it on its own. */
@Component({
  selector: 'app-separate-files',
  imports: [Notice, TranslocoPipe],
  template: `
    @for (exhibit of separate(); track exhibit.id) {
      <app-notice tone="warning" role="status">
        {{ 'complaints.evidence.separate' | transloco: { name: exhibit.title } }}
        <button type="button" class="link" (click)="save(exhibit)">
          {{ 'complaints.evidence.save' | transloco }}
        </button>
      </app-notice>
    }
  `,
  styles: ':host { display: contents; }',
})
export class SeparateFiles {
  readonly exhibits = input.required<ComplaintExhibit[]>();

  readonly #attachments = inject(AttachmentsState);
  readonly #feedback = inject(Feedback);
  readonly #share = inject(DeviceShare);

  protected readonly separate = computed(() => this.exhibits().filter(({ separate }) => separate));

  protected async save({ id, title }: ComplaintExhibit): Promise<void> {
    await this.#feedback.attempt(async () =>
      this.#share.file(await this.#attachments.content({ id }), title),
    );
  }
}
