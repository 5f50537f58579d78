import { Component, inject } from '@angular/core';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import { Feedback } from '../../../services/app/feedback.ts';
import { Form } from '../../../services/app/form.ts';
import { LeaksState } from '../../../services/app/leaks/leaks.state.ts';
import {
  newMonitoredEmailSchema,
  type MonitoredEmail,
} from '../../../shared/contracts/leaks.contract.ts';
import { Page } from '../components/page.ts';
import { ShortForm } from '../components/short-form.ts';
import { TextField } from '../components/text-field.ts';

@Component({
  selector: 'app-add-email-page',
  imports: [Page, ShortForm, TextField, TranslocoPipe],
  template: `
    <app-page [heading]="'leaks.add.title' | transloco" back="/leaks">
      <app-short-form [form]="form" [action]="'leaks.confirm.send' | transloco" (submitted)="add()">
        <app-text-field
          kind="email"
          autocomplete="email"
          [field]="form.fields.email"
          [label]="'leaks.add.label' | transloco"
          [hint]="'leaks.add.hint' | transloco"
        />
      </app-short-form>
    </app-page>
  `,
})
export class AddEmailPage {
  readonly #leaks = inject(LeaksState);
  readonly #feedback = inject(Feedback);
  readonly #nav = inject(NavController);

  protected readonly form = new Form({
    initial: { email: '' },
    schema: newMonitoredEmailSchema,
    keepAs: 'monitored-email',
  });

  protected async add(): Promise<void> {
    await this.form.submit(async ({ email }) => this.#goOn(await this.#leaks.add(email)));
  }

  async #goOn({ id, verified, own }: MonitoredEmail): Promise<void> {
    if (verified || own) {
      await this.#nav.navigateBack('/leaks');
      return;
    }
    await this.#feedback.attempt(() => this.#leaks.sendCode(id));
    await this.#nav.navigateForward(['/leaks/confirm', id], { replaceUrl: true });
  }
}
