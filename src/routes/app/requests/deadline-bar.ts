import { Component, computed, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { daysBetween, type Day } from '../../../utils/day.ts';
import { DayPipe } from '../components/day.pipe.ts';
import { ProgressBar } from '../components/progress-bar.ts';
import type { Tone } from '../components/tone.ts';

const NEAR_DAYS = 7;

@Component({
  selector: 'app-deadline-bar',
  imports: [DayPipe, ProgressBar, TranslocoPipe],
  host: { '[attr.data-tone]': 'tone()' },
  template: `
    <app-progress-bar [share]="elapsed()" />
    <span class="cluster apart small">
      <strong class="toned">
        {{
          (left() < 0 ? 'requests.daysOver' : 'requests.daysLeft')
            | transloco: { days: abs(left()) }
        }}
      </strong>
      <span>{{ 'requests.due' | transloco: { day: dueAt() | day: 'medium' } }}</span>
    </span>
  `,
  styles: `
    :host {
      display: grid;
      gap: 4px;
      margin-top: 6px;
    }
    .cluster {
      row-gap: 0;
    }
  `,
})
export class DeadlineBar {
  readonly sentAt = input.required<Day>();
  readonly dueAt = input.required<Day>();
  readonly today = input.required<Day>();

  protected readonly abs = Math.abs;
  protected readonly left = computed(() => daysBetween(this.today(), this.dueAt()));
  protected readonly elapsed = computed(() =>
    Math.min(1, 1 - this.left() / daysBetween(this.sentAt(), this.dueAt())),
  );
  protected readonly tone = computed((): Tone => {
    if (this.left() < 0) return 'danger';
    return this.left() <= NEAR_DAYS ? 'warning' : 'info';
  });
}
