import { Component, input, output, viewChild } from '@angular/core';
import { IonModal } from '@ionic/angular/ion-modal';
import { TranslocoPipe } from '@jsverse/transloco';
import { Page } from '../components/page.ts';

/** A screen above the current one, open for as long as it exists. Slot: `[footer]`. */
@Component({
  selector: 'app-sheet',
  imports: [IonModal, Page, TranslocoPipe],
  template: `
    <ion-modal
      [isOpen]="true"
      [canDismiss]="mayClose()"
      [attr.aria-label]="heading()"
      (didDismiss)="closed.emit()"
    >
      <ng-template>
        <app-page [heading]="heading()">
          <button actions type="button" class="link" (click)="close()">
            {{ 'attachments.close' | transloco }}
          </button>
          <ng-content />
          <ng-container footer><ng-content select="[footer]" /></ng-container>
        </app-page>
      </ng-template>
    </ion-modal>
  `,
  styles: `
    ion-modal {
      --width: min(100%, var(--column));
      --height: 100%;
      --background: var(--ground);
      --backdrop-opacity: 0.4;
    }
  `,
})
export class Sheet {
  readonly heading = input.required<string>();
  readonly mayClose = input<boolean | (() => Promise<boolean>)>(true);
  readonly closed = output();

  private readonly modal = viewChild.required(IonModal);

  close(): void {
    void this.modal().dismiss();
  }
}
