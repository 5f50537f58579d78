import { Directive, effect, inject, untracked } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { requestPath, RequestsState } from '../../../services/app/requests/requests.state.ts';
import type { RequestDetail } from '../../../shared/contracts/requests.contract.ts';
import { routeParam } from '../components/route-param.ts';

/** What the screens of one request have in common. */
@Directive()
export abstract class RequestScreen {
  protected readonly account = inject(AccountState);
  protected readonly nav = inject(NavController);
  protected readonly requests = inject(RequestsState);
  protected readonly id = routeParam('id');
  protected readonly path = requestPath(this.id);
  protected readonly query = this.requests.one(this.id);
  protected readonly request = this.query.value;

  protected onceLoaded(work: (request: RequestDetail) => void): void {
    const waiting = effect(() => {
      const request = this.request();
      if (!request) return;
      untracked(() => work(request));
      waiting.destroy();
    });
  }

  /** Leaves a step's screen for the request's own, once its form is saved. */
  protected async leaveAfter(saving: Promise<boolean>): Promise<void> {
    if (await saving) await this.nav.navigateBack(this.path, { replaceUrl: true });
  }
}
