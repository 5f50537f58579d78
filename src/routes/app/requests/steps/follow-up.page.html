<app-page [back]="path" [heading]="'requests.step.follow_up.action' | transloco" [data]="[query]">
  @if (chosen(); as chosen) {
    <div class="stack tight">
      <app-select-field
        [field]="form.fields.kind"
        [label]="'followUp.question' | transloco"
        [options]="kinds()"
      />
      <app-notice>
        @if (chosen.timeUntil; as day) {
          {{ 'followUp.early' | transloco: { day: day | day } }}
        } @else {
          <strong>{{ 'followUp.right.' + chosen.right | transloco }}</strong>
          {{ 'followUp.advice.' + chosen.kind | transloco }}
        }
      </app-notice>
    </div>
    <app-text-field
      kind="multiline"
      [field]="form.fields.note"
      [label]="'requests.note' | transloco"
      [hint]="'composer.noteHint' | transloco"
    />
    @if (chosen.outgoing; as outgoing) {
      <app-send-options [outgoing]="outgoing" />
      <app-sending-fields [fields]="form.fields" [outgoing]="outgoing" />
    }
    <app-letter-section [language]="form.fields.language"
      ><app-letter-preview [letter]="chosen.outgoing?.letter" [render]="chosen.render"
    /></app-letter-section>
  } @else if (request()) {
    <p class="soft">{{ 'errors.step_not_allowed' | transloco }}</p>
  }
  @if (chosen()?.outgoing; as outgoing) {
    <app-send-footer
      footer
      [outgoing]="outgoing"
      [busy]="form.busy()"
      [error]="form.error()"
      (marked)="markAsSent()"
    />
  }
</app-page>
