import { Component, input, output } from '@angular/core';
import { CompanyLabel } from '../components/company-label.ts';

/** A company's row that opens a form below it. Slot for a last line of the row: `[note]`. */
@Component({
  selector: 'app-folding-row',
  imports: [CompanyLabel],
  template: `
    <button type="button" class="row" [attr.aria-expanded]="open()" (click)="toggled.emit()">
      <app-company-label [name]="name()" [detail]="detail()">
        <ng-content select="[note]" />
      </app-company-label>
    </button>
    <ng-content />
  `,
  styles: ':host { display: block; }',
})
export class FoldingRow {
  readonly name = input.required<string>();
  readonly detail = input.required<string>();
  readonly open = input.required<boolean>();
  readonly toggled = output();
}
