import { Component, inject, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { DeviceBrowser } from '../../../services/app/device/browser.ts';

/** Says that a company's address is unknown, and leads to the site that should name it. */
@Component({
  selector: 'app-no-address-note',
  imports: [TranslocoPipe],
  template: `
    <p>{{ 'composer.unreachable' | transloco }}</p>
    @if (domain(); as domain) {
      <button type="button" class="link" (click)="browser.open('https://' + domain)">
        {{ domain }}
      </button>
    }
  `,
})
export class NoAddressNote {
  readonly domain = input.required<string | null>();

  protected readonly browser = inject(DeviceBrowser);
}
