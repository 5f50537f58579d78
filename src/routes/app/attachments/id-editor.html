<app-sheet
  [heading]="'idEditor.heading' | transloco"
  [mayClose]="mayClose"
  (closed)="closed.emit()"
>
  <div class="stack">
    @if (copy(); as copy) {
      <app-id-canvas [copy]="copy" (boxesChange)="boxes.set($event)" />
    } @else {
      <p>{{ 'idEditor.intro' | transloco }}</p>
      @if (unreadable()) {
        <app-notice tone="danger" role="alert">{{
          'errors.picture_unreadable' | transloco
        }}</app-notice>
      }
      <app-file-sources
        [types]="['image/jpeg', 'image/png']"
        [purpose]="purpose()"
        (chosen)="load($event)"
      />
    }
    <app-notice>{{ 'idEditor.private' | transloco }}</app-notice>
  </div>
  <ng-container footer>
    @if (copy(); as copy) {
      <ion-button (click)="share(copy)">{{ 'idEditor.share' | transloco }}</ion-button>
      <ion-button fill="outline" (click)="attach(copy)">{{
        'idEditor.attach' | transloco
      }}</ion-button>
    }
  </ng-container>
</app-sheet>
