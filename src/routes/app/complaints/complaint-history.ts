import { Component, inject, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { ComplaintsState } from '../../../services/app/complaints/complaints.state.ts';
import { Feedback } from '../../../services/app/feedback.ts';
import type { Complaint } from '../../../shared/contracts/complaints.contract.ts';
import { DayPipe } from '../components/day.pipe.ts';

@Component({
  selector: 'app-complaint-history',
  imports: [DayPipe, TranslocoPipe],
  template: `
    <ol class="rows">
      @for (step of complaint().steps; track step.id) {
        <li class="row wraps">
          <span class="grow">
            {{ 'complaints.step.' + step.kind | transloco }}
            <span class="small">{{ step.day | day }}</span>
          </span>
          @if ($last) {
            <button type="button" class="link" (click)="undo(step.id)">
              {{ 'complaints.undo' | transloco }}
            </button>
          }
        </li>
      }
    </ol>
  `,
})
export class ComplaintHistory {
  readonly complaint = input.required<Complaint>();

  readonly #complaints = inject(ComplaintsState);
  readonly #feedback = inject(Feedback);

  protected async undo(stepId: string): Promise<void> {
    await this.#feedback.attempt(() =>
      this.#complaints.record(this.complaint().id, 'undo', { stepId }),
    );
  }
}
