import { Component, computed, effect, inject, signal, untracked } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import { AccountState } from '../../../services/app/account/account.state.ts';
import type { Loadable } from '../../../services/app/api/query.ts';
import { ComplaintsState } from '../../../services/app/complaints/complaints.state.ts';
import { requestPath, RequestsState } from '../../../services/app/requests/requests.state.ts';
import { complaintFacts } from '../../../shared/rules/complaint-facts.ts';
import { lastDayToFile } from '../../../shared/rules/complaint-grounds.ts';
import { canEscalate } from '../../../shared/rules/request-moves.ts';
import { displayName } from '../../../shared/rules/request-overview.ts';
import { CompanyLabel } from '../components/company-label.ts';
import { DayPipe } from '../components/day.pipe.ts';
import { FormError } from '../components/form-error.ts';
import { Notice } from '../components/notice.ts';
import { Page } from '../components/page.ts';
import { routeParam } from '../components/route-param.ts';
import { TextField } from '../components/text-field.ts';
import { AuthorityFields } from './authority-fields.ts';
import { ComposerForm } from './composer-form.ts';
import { TimingNotices } from './timing-notices.ts';

/** Starts a request's complaint, or reopens its draft. */
@Component({
  selector: 'app-complaint-composer-page',
  imports: [
    AuthorityFields,
    CompanyLabel,
    DayPipe,
    FormError,
    IonButton,
    Notice,
    Page,
    TextField,
    TimingNotices,
    TranslocoPipe,
  ],
  templateUrl: './complaint-composer.page.html',
})
export class ComplaintComposerPage {
  readonly #account = inject(AccountState);
  readonly #complaints = inject(ComplaintsState);
  readonly #nav = inject(NavController);
  readonly #requestId = routeParam('request');
  readonly #editedId = routeParam('draft');
  readonly #request = inject(RequestsState).one(this.#requestId);
  /** Only the draft that filled the form is overwritten, never one that a refresh finds later. */
  #shownId: string | undefined;

  readonly #draft = computed(() => {
    const listed = this.#complaints.list
      .value()
      ?.find(({ requestId, status }) => requestId === this.#requestId && status === 'draft');
    const id = this.#editedId || listed?.id;
    return id ? this.#complaints.one(id) : undefined;
  });

  protected readonly back = requestPath(this.#requestId);
  protected readonly displayName = displayName;
  protected readonly request = this.#request.value;
  protected readonly composer = new ComposerForm(this.#requestId, () => this.request()?.type);
  protected readonly form = this.composer.form;
  protected readonly started = signal(false);
  protected readonly data = computed((): Loadable[] => {
    const draft = this.#draft();
    const { authorities, list } = this.#complaints;
    return [this.#request, authorities, list, ...(draft ? [draft] : [])];
  });
  protected readonly timing = computed(() => {
    const [request, authority] = [this.request(), this.composer.authority()];
    if (!request || !canEscalate(request)) return undefined;
    const facts = complaintFacts(request, [], this.#account.today());
    return {
      waitUntil: facts.waitUntil,
      fileBy: authority ? lastDayToFile(authority, facts) : null,
    };
  });

  constructor() {
    effect(() => {
      if (this.started() || this.data().some(({ value }) => value() === undefined)) return;
      const draft = this.#draft()?.value();
      this.#shownId = draft?.id;
      untracked(() => this.composer.start(draft));
      this.started.set(true);
    });
  }

  protected async save(): Promise<void> {
    let id = this.#shownId;
    const saved = await this.form.submit(async (body) => {
      ({ id } = await (id ? this.#complaints.change(id, body) : this.#complaints.create(body)));
    });
    if (!saved) return;
    const url = ['/requests/complaints', id];
    await (this.#editedId
      ? this.#nav.navigateBack(url, { replaceUrl: true })
      : this.#nav.navigateForward(url, { replaceUrl: true }));
  }
}
