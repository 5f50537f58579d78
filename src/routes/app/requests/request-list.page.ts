import { Component, inject } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { Page } from '../components/page.ts';

@Component({
  selector: 'app-request-list-page',
  imports: [Page, TranslocoPipe],
  template: `<app-page [heading]="'tabs.requests' | transloco" [data]="[account.query]" />`,
})
export class RequestListPage {
  protected readonly account = inject(AccountState);
}
