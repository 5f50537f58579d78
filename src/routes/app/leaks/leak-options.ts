import { Component, inject, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { Feedback } from '../../../services/app/feedback.ts';
import { LeaksState } from '../../../services/app/leaks/leaks.state.ts';
import { PROVIDERS } from '../../../services/app/leaks/providers.ts';
import type { LeakSettings } from '../../../shared/contracts/leaks.contract.ts';

/** What the user can set once they have agreed to checks. */
@Component({
  selector: 'app-leak-options',
  imports: [TranslocoPipe],
  host: { class: 'stack tight' },
  template: `
    <div class="rows">
      <label class="row">
        <input #box type="checkbox" [checked]="settings().autoRecheck" (change)="setWeekly(box)" />
        <span class="grow">
          <strong>{{ 'leaks.weekly.label' | transloco }}</strong>
          <span class="small">{{ 'leaks.weekly.hint' | transloco }}</span>
        </span>
      </label>
    </div>
    <button type="button" class="link" (click)="withdraw()">
      {{ 'leaks.consent.withdraw' | transloco: { provider: providers[settings().provider].name } }}
    </button>
  `,
  styles: '.link { font-size: 0.875rem; }',
})
export class LeakOptions {
  readonly #leaks = inject(LeaksState);
  readonly #feedback = inject(Feedback);

  readonly settings = input.required<LeakSettings>();

  protected readonly providers = PROVIDERS;

  protected async setWeekly(box: HTMLInputElement): Promise<void> {
    const autoRecheck = box.checked;
    const saved = await this.#feedback.attempt(() => this.#leaks.changeSettings({ autoRecheck }));
    if (!saved) box.checked = !autoRecheck;
  }

  protected async withdraw(): Promise<void> {
    const change = (): Promise<void> => this.#leaks.changeSettings({ consent: false });
    await this.#feedback.attempt(change, 'leaks.consent.withdrawn');
  }
}
