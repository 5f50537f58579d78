import { Component, effect, ElementRef, inject } from '@angular/core';
import { RouterLink } from '@angular/router';
import { IonIcon } from '@ionic/angular/ion-icon';
import { TranslocoPipe } from '@jsverse/transloco';
import { addCircleOutline } from 'ionicons/icons';
import { CompaniesState } from '../../../../services/app/companies/companies.state.ts';
import { CompanySearch } from '../../../../services/app/companies/company-search.ts';
import { DeviceStorage } from '../../../../services/app/device/storage.ts';
import { CompanyLabel } from '../../components/company-label.ts';
import { Page } from '../../components/page.ts';
import { routeParam } from '../../components/route-param.ts';
import { SearchBox } from '../../components/search-box.ts';
import { writingPaths } from '../writing-paths.ts';

@Component({
  selector: 'app-company-search-page',
  imports: [CompanyLabel, IonIcon, Page, RouterLink, SearchBox, TranslocoPipe],
  template: `
    <app-page [back]="paths.tab" [heading]="'search.title' | transloco" [data]="[search.results]">
      <app-search-box top [label]="'search.label' | transloco" [(text)]="search.text" />
      @if (search.results.value(); as results) {
        <section class="stack tight">
          <h2 aria-live="polite">
            {{
              (results.term ? 'search.found' : 'search.popular')
                | transloco: { count: results.companies.length }
            }}
          </h2>
          <div class="rows">
            @for (company of results.companies; track company.id) {
              <a
                class="row"
                queryParamsHandling="merge"
                [routerLink]="company.id"
                [queryParams]="{ brand: company.displayName, q: null }"
                (click)="companies.one(company.id).set(company)"
              >
                <app-company-label
                  [name]="company.displayName"
                  [detail]="companies.describe(company)"
                />
              </a>
            }
            <a
              class="row"
              queryParamsHandling="merge"
              [routerLink]="paths.add"
              [queryParams]="{ q: results.term || null }"
            >
              <ion-icon [icon]="addIcon" aria-hidden="true" />
              <span class="grow">
                <strong>{{ 'search.add' | transloco }}</strong>
                <span class="small">{{ 'search.addHint' | transloco }}</span>
              </span>
            </a>
          </div>
          <p class="small">{{ 'companies.credit' | transloco }}</p>
        </section>
      }
    </app-page>
  `,
})
export class CompanySearchPage {
  readonly #host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  readonly #storage = inject(DeviceStorage);

  protected readonly addIcon = addCircleOutline;
  protected readonly companies = inject(CompaniesState);
  protected readonly paths = writingPaths();
  protected readonly search = new CompanySearch(
    routeParam('q') || this.#storage.get('form:company-search'),
  );

  constructor() {
    effect(() => void this.#storage.set('form:company-search', this.search.text()));
  }

  /** Called by Ionic. */
  ionViewDidEnter(): void {
    this.#host.querySelector('input')?.focus();
  }
}
