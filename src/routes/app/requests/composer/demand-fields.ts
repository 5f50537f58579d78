import { Component, computed, input, signal } from '@angular/core';
import type { FieldTree } from '@angular/forms/signals';
import { TranslocoPipe } from '@jsverse/transloco';
import type { DemandModel } from '../../../../services/app/requests/demand.ts';
import {
  DATA_CATEGORIES,
  REQUEST_TYPES,
  RESTRICTION_GROUNDS,
} from '../../../../shared/rules/request-types.ts';
import { CheckListField } from '../../components/check-list-field.ts';
import { ChoiceField } from '../../components/choice-field.ts';
import { Notice } from '../../components/notice.ts';
import { translatedOptions } from '../../components/options.ts';
import { TextField } from '../../components/text-field.ts';

const COMMON_TYPES: readonly string[] = ['access', 'erase_full', 'erase_partial'];

/** The kind of request, and what that kind needs. */
@Component({
  selector: 'app-demand-fields',
  imports: [CheckListField, ChoiceField, Notice, TextField, TranslocoPipe],
  host: { class: 'stack' },
  template: `
    <div>
      <app-choice-field
        [field]="fields().type"
        [label]="'composer.type' | transloco"
        [options]="types()"
      />
      @if (!showsAll()) {
        <button type="button" class="link" (click)="expanded.set(true)">
          {{ 'composer.moreTypes' | transloco }}
        </button>
      }
    </div>
    @if (type() === 'erase_full' || type() === 'erase_partial') {
      <app-notice>
        {{ 'composer.warning.' + type() | transloco }}
        <button type="button" class="link" (click)="fields().type().value.set('access')">
          {{ 'composer.accessFirst' | transloco }}
        </button>
      </app-notice>
    }
    @switch (type()) {
      @case ('erase_partial') {
        <app-check-list-field
          [field]="fields().categories"
          [label]="'composer.categories' | transloco"
          [options]="categories()"
        />
      }
      @case ('rectify') {
        <app-text-field
          kind="multiline"
          [field]="fields().correction"
          [label]="'composer.correction' | transloco"
        />
      }
      @case ('restrict') {
        <app-choice-field
          [field]="fields().ground"
          [label]="'composer.ground' | transloco"
          [options]="grounds()"
        />
      }
      @case ('portability') {
        <app-text-field [field]="fields().transferTo" [label]="'composer.transferTo' | transloco" />
      }
    }
  `,
})
export class DemandFields {
  readonly fields = input.required<{ [Name in keyof DemandModel]: FieldTree<DemandModel[Name]> }>();

  protected readonly expanded = signal(false);
  protected readonly type = computed(() => this.fields().type().value());
  protected readonly showsAll = computed(
    () => this.expanded() || !COMMON_TYPES.includes(this.type()),
  );
  protected readonly types = translatedOptions(
    () => (this.showsAll() ? REQUEST_TYPES : COMMON_TYPES),
    'requests.type',
    'composer.typeHint',
  );
  protected readonly categories = translatedOptions(() => DATA_CATEGORIES, 'composer.category');
  protected readonly grounds = translatedOptions(() => RESTRICTION_GROUNDS, 'composer.grounds');
}
