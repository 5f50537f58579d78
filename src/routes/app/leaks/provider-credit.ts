import { Component, computed, inject, input } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { DeviceBrowser } from '../../../services/app/device/browser.ts';
import { PROVIDERS } from '../../../services/app/leaks/providers.ts';
import type { LeakProviderName } from '../../../shared/contracts/leaks.contract.ts';

@Component({
  selector: 'app-provider-credit',
  imports: [TranslocoPipe],
  host: { class: 'small' },
  template: `
    <a
      class="link"
      [href]="source().url"
      (click)="$event.preventDefault(); browser.open(source().url)"
    >
      {{ 'leaks.credit' | transloco: { provider: source().name } }}
      @if (source().licence; as licence) {
        ({{ licence }})
      }
    </a>
  `,
})
export class ProviderCredit {
  readonly provider = input.required<LeakProviderName>();

  protected readonly browser = inject(DeviceBrowser);
  protected readonly source = computed(() => PROVIDERS[this.provider()]);
}
