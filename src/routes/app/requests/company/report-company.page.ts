import { Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslocoPipe } from '@jsverse/transloco';
import { CompaniesState } from '../../../../services/app/companies/companies.state.ts';
import { Feedback } from '../../../../services/app/feedback.ts';
import { Form } from '../../../../services/app/form.ts';
import { Language } from '../../../../services/app/language.ts';
import {
  companyReportInputSchema,
  REPORT_PROBLEMS,
} from '../../../../shared/contracts/companies.contract.ts';
import { ChoiceField } from '../../components/choice-field.ts';
import { FormError } from '../../components/form-error.ts';
import { translatedOptions } from '../../components/options.ts';
import { Page } from '../../components/page.ts';
import { TextField } from '../../components/text-field.ts';
import { RequestScreen } from '../request-screen.ts';

@Component({
  selector: 'app-report-company-page',
  imports: [ChoiceField, FormError, IonButton, Page, TextField, TranslocoPipe],
  template: `
    <app-page [back]="path" [heading]="'report.title' | transloco" [data]="[query]">
      @if (request(); as request) {
        <app-choice-field
          [field]="form.fields.problem"
          [label]="request.companyName"
          [options]="problems()"
        />
        <app-text-field
          kind="multiline"
          [field]="form.fields.note"
          [label]="'requests.note' | transloco"
          [hint]="'report.noteHint' | transloco"
        />
      }
      <app-form-error footer [message]="form.error()" />
      @if (request(); as request) {
        <ion-button footer [attr.aria-busy]="form.busy()" (click)="send(request.companyId)">
          {{ 'report.send' | transloco }}
        </ion-button>
      }
    </app-page>
  `,
})
export class ReportCompanyPage extends RequestScreen {
  readonly #companies = inject(CompaniesState);
  readonly #feedback = inject(Feedback);
  readonly #language = inject(Language);

  protected readonly problems = translatedOptions(() => REPORT_PROBLEMS, 'companies.report');
  protected readonly form = new Form({
    keepAs: `report:${this.id}`,
    initial: { problem: 'email', note: '' },
    schema: companyReportInputSchema,
  });

  protected send(companyId: string): Promise<void> {
    return this.leaveAfter(
      this.form.submit(async (report) => {
        await this.#companies.report(companyId, report);
        void this.#feedback.toast(this.#language.translate('report.thanks'));
      }),
    );
  }
}
