import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import { checkmarkDoneOutline } from 'ionicons/icons';
import { QueueRunner } from '../../../services/app/discover/queue-runner.ts';
import { SendQueue } from '../../../services/app/discover/send-queue.ts';
import { LetterSender } from '../../../services/app/letters/letter-sender.ts';
import { RequestsState } from '../../../services/app/requests/requests.state.ts';
import { EmptyState } from '../components/empty-state.ts';
import { FormError } from '../components/form-error.ts';
import { Page } from '../components/page.ts';
import { SendOptions } from '../components/send-options.ts';
import { RequestHeading } from '../requests/request-heading.ts';
import { RequestLetter } from '../requests/request-letter.ts';

@Component({
  selector: 'app-queue-page',
  imports: [
    EmptyState,
    FormError,
    IonButton,
    Page,
    RequestHeading,
    RequestLetter,
    RouterLink,
    SendOptions,
    TranslocoPipe,
  ],
  templateUrl: './queue.page.html',
  styles: `
    .track,
    .track div {
      min-width: 8px;
      height: 8px;
      border-radius: 4px;
      background: var(--accent-tint);
    }
    .track div {
      background: var(--accent);
    }
  `,
})
export class QueuePage {
  protected readonly doneIcon = checkmarkDoneOutline;
  protected readonly list = inject(RequestsState).list;
  protected readonly nav = inject(NavController);
  protected readonly queue = inject(SendQueue);
  protected readonly sender = inject(LetterSender);
  protected readonly runner = new QueueRunner();

  protected readonly data = computed(() => [this.runner.current() ?? this.list]);
  protected readonly passed = computed(() => this.queue.sent() + this.queue.skipped().length);
  protected readonly total = computed(() => this.passed() + this.queue.waiting().length);
}
