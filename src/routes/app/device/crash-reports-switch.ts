import { Component, inject } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { CrashConsent } from '../../../services/app/device/crash-consent.ts';

/** A card of its own. It takes no room where nothing can be reported. */
@Component({
  selector: 'app-crash-reports-switch',
  imports: [TranslocoPipe],
  template: `
    @if (consent.available) {
      <div class="rows">
        <label class="row">
          <input
            #box
            type="checkbox"
            [checked]="consent.given()"
            (change)="consent.set(box.checked)"
          />
          <span class="grow">
            {{ 'device.crashReports.label' | transloco }}
            <span class="soft small">{{ 'device.crashReports.hint' | transloco }}</span>
          </span>
        </label>
      </div>
    }
  `,
  styles: ':host { display: contents }',
})
export class CrashReportsSwitch {
  protected readonly consent = inject(CrashConsent);
}
