<app-page
  back="/requests/discover"
  [heading]="'discover.import.title' | transloco"
  [data]="[importer.index]"
>
  @if (importer.result(); as result) {
    @if (result.hadPasswords) {
      <app-notice tone="warning" role="status">{{
        'discover.import.deleteFile' | transloco
      }}</app-notice>
    }
    @if (searchable()) {
      <app-search-box [label]="'discover.import.filter' | transloco" [(text)]="filter" />
    }
    <app-candidate-list [candidates]="known()" [offersAll]="true">
      <h2 aria-live="polite">{{ 'search.found' | transloco: { count: known().length } }}</h2>
    </app-candidate-list>
    @if (unknown().length; as count) {
      <app-candidate-list [candidates]="unknown()">
        <h2>{{ 'discover.import.unknown' | transloco: { count } }}</h2>
      </app-candidate-list>
    }
    <div>
      @if (result.skipped; as count) {
        <p class="small">{{ 'discover.import.skipped' | transloco: { count } }}</p>
      }
      <button type="button" class="link" (click)="startAgain()">
        {{ 'discover.import.again' | transloco }}
      </button>
    </div>
  } @else if (importer.index.value()) {
    <div class="stack">
      <p>{{ 'discover.import.how' | transloco }}</p>
      <app-notice tone="success">{{ 'discover.import.private' | transloco }}</app-notice>
      <ion-button
        [fill]="pasted().trim() ? 'outline' : 'solid'"
        [attr.aria-busy]="importer.busy()"
        (click)="chooseFile()"
      >
        {{ 'discover.import.choose' | transloco }}
      </ion-button>
      <app-form-error [message]="importer.error()" />
    </div>
    <label class="stack tight">
      <span class="field-label">{{ 'discover.import.paste' | transloco }}</span>
      <!-- A spelling checker may send the text to its maker. -->
      <textarea
        #box
        class="control"
        spellcheck="false"
        autocomplete="off"
        autocapitalize="off"
        [value]="pasted()"
        (input)="pasted.set(box.value)"
      ></textarea>
    </label>
  }
  @if (!importer.result() && pasted().trim()) {
    <ion-button footer [attr.aria-busy]="importer.busy()" (click)="readPasted()">
      {{ 'discover.import.read' | transloco }}
    </ion-button>
  }
  @if (importer.result() && selection.choices().length; as count) {
    <app-selection-button footer [count]="count" />
  }
</app-page>
