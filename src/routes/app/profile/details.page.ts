import { Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import { DetailsForm } from '../../../services/app/account/details-form.ts';
import { FormError } from '../components/form-error.ts';
import { Page } from '../components/page.ts';
import { DetailsFields } from './details-fields.ts';

@Component({
  selector: 'app-details-page',
  imports: [DetailsFields, FormError, IonButton, Page, TranslocoPipe],
  template: `
    <app-page back="/profile" [heading]="'profile.details' | transloco">
      <form class="stack" novalidate (submit)="$event.preventDefault(); save()">
        <app-details-fields [form]="form" />
        <app-form-error [message]="form.error()" />
        <ion-button type="submit" [attr.aria-busy]="form.busy()">{{
          'common.save' | transloco
        }}</ion-button>
      </form>
    </app-page>
  `,
})
export class DetailsPage {
  readonly #nav = inject(NavController);

  protected readonly form = new DetailsForm();

  protected async save(): Promise<void> {
    if (await this.form.save()) await this.#nav.navigateBack('/profile');
  }
}
