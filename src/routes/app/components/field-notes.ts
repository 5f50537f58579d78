import { afterRenderEffect, Component, input, viewChild, type ElementRef } from '@angular/core';

@Component({
  selector: 'app-field-notes',
  host: { class: 'grow', '[style.display]': "error() || hint() ? null : 'none'" },
  template: `
    @if (error()) {
      <strong #alert class="small toned" data-tone="danger" role="alert">{{ error() }}</strong>
    }
    @if (hint() && hint() !== error()) {
      <span class="small">{{ hint() }}</span>
    }
  `,
})
export class FieldNotes {
  readonly error = input('');
  readonly hint = input('');

  protected readonly alert = viewChild<ElementRef<HTMLElement>>('alert');

  constructor() {
    // The form's button is in the footer, and the first error may lie outside the view.
    afterRenderEffect(() => {
      const alert = this.alert()?.nativeElement;
      const first = alert?.closest('ion-content')?.querySelector('app-field-notes [role=alert]');
      if (alert === first) alert?.scrollIntoView({ block: 'center' });
    });
  }
}
