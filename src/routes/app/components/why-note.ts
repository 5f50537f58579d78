import { Component } from '@angular/core';
import { TranslocoPipe } from '@jsverse/transloco';

/** The law behind a statement, for those who ask. Article numbers stand only here and in letters. */
@Component({
  selector: 'app-why-note',
  imports: [TranslocoPipe],
  template: `
    <details>
      <summary>{{ 'common.why' | transloco }}</summary>
      <div class="small stack tight"><ng-content /></div>
    </details>
  `,
  styles: 'summary { margin-block: -8px; font-size: 0.875rem; } div { margin-top: 8px; }',
})
export class WhyNote {}
