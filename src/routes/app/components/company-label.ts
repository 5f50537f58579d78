import { Component, input } from '@angular/core';
import { Monogram } from './monogram.ts';

/** A company inside a row: monogram, the brand that people know, and any lines below it. */
@Component({
  selector: 'app-company-label',
  imports: [Monogram],
  template: `
    <app-monogram [name]="name()" />
    <span class="grow">
      <strong>{{ name() }}</strong>
      @if (detail()) {
        <span class="small lines">{{ detail() }}</span>
      }
      <ng-content />
    </span>
  `,
  styles:
    ':host { display: flex; flex: 1; align-items: center; gap: 12px; min-width: 0; } .lines { white-space: pre-line; }',
})
export class CompanyLabel {
  readonly name = input.required<string>();
  readonly detail = input('');
}
