import { Component, computed, inject, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { warningDay } from '../../../shared/rules/complaint-grounds.ts';
import type { Day } from '../../../utils/day.ts';
import { DayPipe } from '../components/day.pipe.ts';
import { Notice } from '../components/notice.ts';

/** Says when a complaint would be early, and when it would be too late. */
@Component({
  selector: 'app-timing-notices',
  imports: [DayPipe, Notice, TranslocoPipe],
  template: `
    @if (waitUntil(); as day) {
      <app-notice tone="warning">{{
        'complaints.wait' | transloco: { day: (day | day) }
      }}</app-notice>
    }
    @if (limit(); as limit) {
      <app-notice [tone]="limit.tone">{{
        limit.key | transloco: { day: (limit.day | day) }
      }}</app-notice>
    }
  `,
  styles: ':host { display: contents; }',
})
export class TimingNotices {
  readonly waitUntil = input<Day | null>(null);
  readonly fileBy = input.required<Day | null>();

  readonly #account = inject(AccountState);

  protected readonly limit = computed(() => {
    const day = this.fileBy();
    if (!day) return undefined;
    const today = this.#account.today();
    if (today > day) return { day, key: 'complaints.fileByPassed', tone: 'danger' } as const;
    const tone = today >= warningDay(day) ? 'warning' : 'info';
    return { day, key: 'complaints.fileBy', tone } as const;
  });
}
