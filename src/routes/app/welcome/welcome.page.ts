import { Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import { AccountState } from '../../../services/app/account/account.state.ts';
import { Form } from '../../../services/app/form.ts';
import { signInSchema } from '../../../shared/contracts/auth.contract.ts';
import { FormError } from '../components/form-error.ts';
import { Page } from '../components/page.ts';
import { TextField } from '../components/text-field.ts';

@Component({
  selector: 'app-welcome-page',
  imports: [FormError, IonButton, Page, TextField, TranslocoPipe],
  template: `
    <app-page heading="Data Rights">
      <form class="stack" novalidate (submit)="$event.preventDefault(); signIn()">
        <app-text-field
          kind="email"
          autocomplete="email"
          [field]="form.fields.email"
          [label]="'welcome.email' | transloco"
        />
        <app-text-field
          kind="password"
          autocomplete="current-password"
          [field]="form.fields.password"
          [label]="'welcome.password' | transloco"
        />
        <app-form-error [message]="form.error()" />
        <ion-button type="submit" [attr.aria-busy]="form.busy()">{{
          'welcome.signIn' | transloco
        }}</ion-button>
      </form>
    </app-page>
  `,
})
export class WelcomePage {
  readonly #account = inject(AccountState);
  readonly #nav = inject(NavController);

  protected readonly form = new Form({
    initial: { email: '', password: '' },
    schema: signInSchema,
  });

  protected async signIn(): Promise<void> {
    const done = await this.form.submit((body) => this.#account.signIn('/auth/login', body));
    if (done) await this.#nav.navigateRoot('/requests');
  }
}
