import { Component, computed, inject, output, signal } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslocoPipe } from '@jsverse/transloco';
import { renderSVG } from 'uqr';
import { SecurityState } from '../../../services/app/account/security.state.ts';
import { Form } from '../../../services/app/form.ts';
import {
  passwordSchema,
  secondFactorCodeSchema,
  type SecondFactorSetup,
} from '../../../shared/contracts/auth.contract.ts';
import { FormError } from '../components/form-error.ts';
import { TextField } from '../components/text-field.ts';
import { CopyButton } from './copy-button.ts';
import { PasswordField } from './password-field.ts';

@Component({
  selector: 'app-second-factor-enrolment',
  imports: [CopyButton, FormError, IonButton, PasswordField, TextField, TranslocoPipe],
  template: `
    @if (setup(); as setup) {
      <form class="stack" novalidate (submit)="$event.preventDefault(); enable()">
        <div class="card stack tight">
          <p id="scan">{{ 'secondFactor.scan' | transloco }}</p>
          <img aria-labelledby="scan" alt="QR" width="200" height="200" [src]="qrCode()" />
          <code class="prewrap centred">{{ groupedSecret() }}</code>
          <app-copy-button [text]="setup.secret" />
        </div>
        <app-text-field
          kind="digits"
          autocomplete="one-time-code"
          [field]="codeForm.fields.code"
          [label]="'secondFactor.code' | transloco"
          [hint]="'errors.second_factor_required' | transloco"
        />
        <app-form-error [message]="codeForm.error()" />
        <ion-button type="submit" [attr.aria-busy]="codeForm.busy()">{{
          'secondFactor.turnOn' | transloco
        }}</ion-button>
        <p class="small">{{ 'security.endsOthers' | transloco }}</p>
      </form>
    } @else {
      <form class="stack" novalidate (submit)="$event.preventDefault(); begin()">
        <app-password-field [field]="passwordForm.fields.password" />
        <app-form-error [message]="passwordForm.error()" />
        <ion-button type="submit" [attr.aria-busy]="passwordForm.busy()">{{
          'verify.continue' | transloco
        }}</ion-button>
      </form>
    }
  `,
  styles: 'img { align-self: center; border-radius: var(--radius-small); }',
})
export class SecondFactorEnrolment {
  readonly #security = inject(SecurityState);

  readonly enabled = output<string[]>();

  protected readonly setup = signal<SecondFactorSetup | undefined>(undefined);
  protected readonly groupedSecret = computed(() => this.setup()?.secret.match(/.{4}/g)?.join(' '));
  protected readonly qrCode = computed(
    () =>
      `data:image/svg+xml,${encodeURIComponent(renderSVG(this.setup()?.uri ?? '', { border: 4 }))}`,
  );
  protected readonly passwordForm = new Form({ initial: { password: '' }, schema: passwordSchema });
  protected readonly codeForm = new Form({ initial: { code: '' }, schema: secondFactorCodeSchema });

  protected async begin(): Promise<void> {
    await this.passwordForm.submit(async ({ password }) =>
      this.setup.set(await this.#security.beginSecondFactor(password)),
    );
  }

  protected async enable(): Promise<void> {
    await this.codeForm.submit(async ({ code }) =>
      this.enabled.emit(await this.#security.enableSecondFactor(code)),
    );
  }
}
