import { Component, computed, effect, inject, input, output } from '@angular/core';
import { IonButton } from '@ionic/angular/ion-button';
import { TranslocoPipe } from '@jsverse/transloco';
import { DeviceShare } from '../../../services/app/device/share.ts';
import { Sheet } from './sheet.ts';

@Component({
  selector: 'app-picture-preview',
  imports: [IonButton, Sheet, TranslocoPipe],
  template: `
    <app-sheet [heading]="'attachments.preview' | transloco" (closed)="closed.emit()">
      <figure class="stack tight" tabindex="0">
        <figcaption class="soft">{{ file().name }}</figcaption>
        <img [src]="url()" [alt]="file().name" />
      </figure>
      <ion-button footer (click)="share.file(file(), file().name)">
        {{ 'attachments.download' | transloco }}
      </ion-button>
    </app-sheet>
  `,
  styles: 'img { align-self: center; max-width: 100%; border-radius: var(--radius-small); }',
})
export class PicturePreview {
  readonly file = input.required<File>();
  readonly closed = output();

  protected readonly share = inject(DeviceShare);
  protected readonly url = computed(() => URL.createObjectURL(this.file()));

  constructor() {
    effect((onCleanup) => {
      const url = this.url();
      onCleanup(() => URL.revokeObjectURL(url));
    });
  }
}
