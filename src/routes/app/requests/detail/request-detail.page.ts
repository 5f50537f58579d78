import { Component, computed } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslocoPipe } from '@jsverse/transloco';
import { whyDeadlinesDiffer } from '../../../../shared/rules/deadlines.ts';
import { nextStep } from '../../../../shared/rules/next-step.ts';
import { awaitsAnswer } from '../../../../shared/rules/request-moves.ts';
import { displayName } from '../../../../shared/rules/request-overview.ts';
import { Attachments } from '../../attachments/attachments.ts';
import { RelatedClaims } from '../../claims/related-claims.ts';
import { TimeLimitNotice } from '../../complaints/time-limit-notice.ts';
import { DayPipe } from '../../components/day.pipe.ts';
import { Page } from '../../components/page.ts';
import { WhyNote } from '../../components/why-note.ts';
import { DeadlineBar } from '../deadline-bar.ts';
import { RequestEnding } from '../request-ending.ts';
import { RequestHeading } from '../request-heading.ts';
import { RequestLetter } from '../request-letter.ts';
import { RequestScreen } from '../request-screen.ts';
import { RequestActions } from './request-actions.ts';
import { RequestTimeline } from './request-timeline.ts';
import { stepUrl } from './step-url.ts';

@Component({
  selector: 'app-request-detail-page',
  imports: [
    TimeLimitNotice,
    Attachments,
    RelatedClaims,
    DayPipe,
    DeadlineBar,
    IonButton,
    Page,
    RequestActions,
    RequestEnding,
    RequestHeading,
    RequestLetter,
    RequestTimeline,
    RouterLink,
    TranslocoPipe,
    WhyNote,
  ],
  templateUrl: './request-detail.page.html',
})
export class RequestDetailPage extends RequestScreen {
  protected readonly view = computed(() => {
    const request = this.request();
    if (!request) return undefined;
    const today = this.account.today();
    const step = nextStep(request, today);
    return {
      request,
      today,
      step,
      name: displayName(request),
      url: stepUrl(request, step.kind),
      hasClock: awaitsAnswer(request.status),
      difference: whyDeadlinesDiffer(request),
    };
  });
}
