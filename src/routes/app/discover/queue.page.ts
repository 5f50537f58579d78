import { Component, computed, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import { checkmarkDoneOutline } from 'ionicons/icons';
import { QueueRunner } from '../../../services/app/discover/queue-runner.ts';
import { SendQueue } from '../../../services/app/discover/send-queue.ts';
import { RequestsState } from '../../../services/app/requests/requests.state.ts';
import { EmptyState } from '../components/empty-state.ts';
import { Page } from '../components/page.ts';
import { ProgressBar } from '../components/progress-bar.ts';
import { SendFooter } from '../components/send-footer.ts';
import { SendOptions } from '../components/send-options.ts';
import { RequestHeading } from '../requests/request-heading.ts';
import { RequestLetter } from '../requests/request-letter.ts';

@Component({
  selector: 'app-queue-page',
  imports: [
    EmptyState,
    IonButton,
    Page,
    ProgressBar,
    RequestHeading,
    RequestLetter,
    RouterLink,
    SendFooter,
    SendOptions,
    TranslocoPipe,
  ],
  templateUrl: './queue.page.html',
})
export class QueuePage {
  protected readonly doneIcon = checkmarkDoneOutline;
  protected readonly list = inject(RequestsState).list;
  protected readonly nav = inject(NavController);
  protected readonly queue = inject(SendQueue);
  protected readonly runner = new QueueRunner();

  protected readonly data = computed(() => [this.runner.current() ?? this.list]);
  protected readonly passed = computed(() => this.queue.sent() + this.queue.skipped().length);
  protected readonly total = computed(() => this.passed() + this.queue.waiting().length);
}
