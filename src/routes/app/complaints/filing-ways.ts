import { Component, computed, inject, input } from '@angular/core';
import { IonIcon } from '@ionic/angular/ion-icon';
import { TranslocoPipe } from '@jsverse/transloco';
import { copyOutline, documentOutline, globeOutline, mailOutline } from 'ionicons/icons';
import { ComplaintSender } from '../../../services/app/complaints/complaint-sender.ts';
import { DeviceBrowser } from '../../../services/app/device/browser.ts';
import { Feedback } from '../../../services/app/feedback.ts';
import { LetterSender, type Outgoing } from '../../../services/app/letters/letter-sender.ts';
import { letterText } from '../../../shared/letters/letter.ts';

/** Every way to hand a letter to the authority, beside the main one in the footer. */
@Component({
  selector: 'app-filing-ways',
  imports: [IonIcon, TranslocoPipe],
  host: { class: 'rows', style: 'display: block' },
  template: `
    @for (way of ways(); track way.label) {
      <button type="button" class="row" (click)="way.take()">
        <ion-icon [icon]="way.icon" aria-hidden="true" />
        <span class="grow">
          <strong>{{ way.label | transloco }}</strong>
          @if (way.detail) {
            <span class="small">{{ way.detail }}</span>
          }
        </span>
      </button>
    }
  `,
})
export class FilingWays {
  readonly outgoing = input.required<Outgoing>();

  readonly #browser = inject(DeviceBrowser);
  readonly #building = inject(ComplaintSender).building;
  readonly #feedback = inject(Feedback);
  readonly #sender = inject(LetterSender);

  protected readonly ways = computed(() => {
    const outgoing = this.outgoing();
    const { email, formUrl } = outgoing.recipient;
    const url = formUrl ?? '';
    const byMail = {
      label: 'send.way.email',
      icon: mailOutline,
      detail: email,
      take: () => this.#sender.handOver(outgoing, 'email'),
    };
    return [
      {
        label: 'complaints.send.pdf',
        icon: documentOutline,
        detail: null,
        take: () =>
          this.#building() || this.#feedback.attempt(() => this.#sender.savePdf(outgoing)),
      },
      {
        label: 'send.copy.letter',
        icon: copyOutline,
        detail: null,
        take: () => this.#sender.copy(letterText(outgoing.letter)),
      },
      {
        label: 'complaints.send.page',
        icon: globeOutline,
        detail: new URL(url).hostname,
        take: () => this.#feedback.attempt(() => this.#browser.open(url)),
      },
      ...(email ? [byMail] : []),
    ];
  });
}
