import { Component, computed, inject, viewChild, type ElementRef } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import * as z from 'zod/mini';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { ComplaintSender } from '../../../services/app/complaints/complaint-sender.ts';
import { ComplaintsState } from '../../../services/app/complaints/complaints.state.ts';
import { DeviceDialog } from '../../../services/app/device/dialog.ts';
import { Feedback } from '../../../services/app/feedback.ts';
import { Form } from '../../../services/app/form.ts';
import { Language } from '../../../services/app/language.ts';
import { LetterSender, type Outgoing } from '../../../services/app/letters/letter-sender.ts';
import {
  complaintStepSchema,
  filingSchema,
} from '../../../shared/contracts/complaints.contract.ts';
import type { Channel } from '../../../shared/rules/channels.ts';
import type { ComplaintStepKind } from '../../../shared/rules/complaint-steps.ts';
import { displayName } from '../../../shared/rules/request-overview.ts';
import { Attachments } from '../attachments/attachments.ts';
import { CompanyLabel } from '../components/company-label.ts';
import { DayPipe } from '../components/day.pipe.ts';
import { FormError } from '../components/form-error.ts';
import { Notice } from '../components/notice.ts';
import { Page } from '../components/page.ts';
import { routeParam } from '../components/route-param.ts';
import { TextField } from '../components/text-field.ts';
import { WhyNote } from '../components/why-note.ts';
import { BilingualView } from './bilingual-view.ts';
import { ComplaintBadge } from './complaint-badge.ts';
import { ComplaintHistory } from './complaint-history.ts';
import { EvidenceList } from './evidence-list.ts';
import { FilingWays } from './filing-ways.ts';
import { SeparateFiles } from './separate-files.ts';
import { TimingNotices } from './timing-notices.ts';

@Component({
  selector: 'app-complaint-page',
  imports: [
    Attachments,
    BilingualView,
    CompanyLabel,
    ComplaintBadge,
    ComplaintHistory,
    DayPipe,
    EvidenceList,
    FilingWays,
    FormError,
    IonButton,
    Notice,
    Page,
    RouterLink,
    SeparateFiles,
    TextField,
    TimingNotices,
    TranslocoPipe,
    WhyNote,
  ],
  templateUrl: './complaint.page.html',
})
export class ComplaintPage {
  readonly #complaints = inject(ComplaintsState);
  readonly #dialog = inject(DeviceDialog);
  readonly #feedback = inject(Feedback);
  readonly #language = inject(Language);
  readonly #letters = inject(LetterSender);
  readonly #nav = inject(NavController);
  readonly #sender = inject(ComplaintSender);
  readonly #id = routeParam('id');
  readonly #today = inject(AccountState).today();

  private readonly top = viewChild<ElementRef<HTMLElement>>('top');

  protected readonly query = this.#complaints.one(this.#id);
  protected readonly displayName = displayName;
  protected readonly building = this.#sender.building;
  protected readonly outgoing = computed(() => {
    const complaint = this.query.value();
    return complaint && this.#sender.outgoing(complaint);
  });
  protected readonly offered = computed(() => {
    const outgoing = this.outgoing();
    return outgoing && this.#letters.offeredWay(outgoing);
  });
  protected readonly nextStep = computed((): ComplaintStepKind | undefined => {
    const { status, outdated, chaser } = this.query.value() ?? {};
    if (!status || outdated || status === 'resolved') return undefined;
    if (status === 'draft') return 'file';
    return chaser ? 'chase' : 'acknowledge';
  });
  protected readonly form = new Form({
    initial: { filedAt: this.#today, day: this.#today, caseNumber: '' },
    schema: z.extend(complaintStepSchema, filingSchema.shape),
    keepAs: `complaint-step:${this.#id}`,
  });

  protected async handOver(outgoing: Outgoing, channel: Channel): Promise<void> {
    if (!this.building()) await this.#letters.handOver(outgoing, channel);
  }

  protected async savePdf(): Promise<void> {
    if (this.building()) return;
    const pdf = (): Promise<Blob> => this.#sender.pdf(this.#id);
    await this.#feedback.attempt(() => this.#letters.savePdf({ pdf, fileName: 'complaint.pdf' }));
  }

  protected async record(step: ComplaintStepKind): Promise<void> {
    if (!(await this.form.submit((body) => this.#complaints.record(this.#id, step, body)))) return;
    this.form.reset();
    this.top()?.nativeElement.scrollIntoView({ block: 'end' });
  }

  protected async remove(): Promise<void> {
    const title = this.#language.translate('requests.delete.action');
    const message = this.#language.translate('requests.delete.message');
    if (!(await this.#dialog.confirm({ title, message, okLabel: title }))) return;
    const removed = await this.#feedback.attempt(() => this.#complaints.remove(this.#id));
    if (removed) await this.#nav.navigateBack('/requests', { replaceUrl: true });
  }
}
