import { Component, inject } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { NavController } from '@ionic/angular/nav-controller';
import { TranslocoPipe } from '@jsverse/transloco';
import { CompaniesState } from '../../../../services/app/companies/companies.state.ts';
import { Form } from '../../../../services/app/form.ts';
import { customCompanySchema } from '../../../../shared/contracts/companies.contract.ts';
import { FormError } from '../../components/form-error.ts';
import { Page } from '../../components/page.ts';
import { routeParam } from '../../components/route-param.ts';
import { TextField } from '../../components/text-field.ts';
import { ContactFields } from '../contact-fields.ts';
import { writingPaths } from '../writing-paths.ts';

@Component({
  selector: 'app-add-company-page',
  imports: [ContactFields, FormError, IonButton, Page, TextField, TranslocoPipe],
  template: `
    <app-page [back]="paths.search" [heading]="'search.add' | transloco">
      <form #company class="stack" novalidate (submit)="$event.preventDefault(); add()">
        <p class="soft">{{ 'search.addIntro' | transloco }}</p>
        <app-text-field [field]="form.fields.name" [label]="'search.name' | transloco" />
        <app-contact-fields
          [email]="form.fields.privacyEmail"
          [formUrl]="form.fields.formUrl"
          [address]="form.fields.address"
        />
      </form>
      <app-form-error footer [message]="form.error()" />
      <ion-button footer type="submit" [form]="company" [attr.aria-busy]="form.busy()">
        {{ 'search.addAndWrite' | transloco }}
      </ion-button>
    </app-page>
  `,
})
export class AddCompanyPage {
  readonly #companies = inject(CompaniesState);
  readonly #nav = inject(NavController);
  readonly #name = routeParam('q');

  protected readonly paths = writingPaths();
  protected readonly form = new Form({
    keepAs: `add-company:${this.#name}`,
    initial: { name: this.#name, privacyEmail: '', formUrl: '', address: '' },
    schema: customCompanySchema,
  });

  protected async add(): Promise<void> {
    await this.form.submit(async (input) => {
      const { id } = await this.#companies.add(input);
      await this.#nav.navigateForward([this.paths.search, id], {
        replaceUrl: true,
        queryParams: { q: null },
        queryParamsHandling: 'merge',
      });
    });
  }
}
