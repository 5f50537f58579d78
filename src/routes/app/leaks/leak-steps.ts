import { Component, computed, inject, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { Feedback } from '../../../services/app/feedback.ts';
import { LeaksState } from '../../../services/app/leaks/leaks.state.ts';
import type { LeakHit, LeakStep } from '../../../shared/contracts/leaks.contract.ts';
import { stepsFor } from '../../../shared/rules/leak-advice.ts';

@Component({
  selector: 'app-leak-steps',
  imports: [TranslocoPipe],
  host: { class: 'stack tight' },
  template: `
    <h2>{{ 'leaks.steps' | transloco }}</h2>
    <div class="rows">
      @for (step of steps(); track step) {
        <label class="row">
          <input
            #box
            type="checkbox"
            [checked]="hit().stepsDone.includes(step)"
            (change)="tick(step, box)"
          />
          <span class="grow">{{ 'leaks.step.' + step | transloco }}</span>
        </label>
      }
    </div>
  `,
})
export class LeakSteps {
  readonly #leaks = inject(LeaksState);
  readonly #feedback = inject(Feedback);

  readonly hit = input.required<LeakHit>();

  protected readonly steps = computed(() => stepsFor(this.hit()));

  protected async tick(step: LeakStep, box: HTMLInputElement): Promise<void> {
    const done = box.checked;
    const saved = await this.#feedback.attempt(() => this.#leaks.tick(this.hit().id, step, done));
    if (!saved) box.checked = !done;
  }
}
