<app-page back="/requests" [heading]="'requests.step.send.action' | transloco" [data]="[query]">
  @if (request(); as request) {
    <app-request-heading [request]="request" />
    @if (outgoing(); as outgoing) {
      @if (request.bounced.length > 0 || outgoing.channels.length === 0) {
        <app-notice>
          {{
            (request.bounced.length > 0 ? 'requests.step.resend.text' : 'composer.unreachable')
              | transloco
          }}
          <a class="link" routerLink="../edit">{{ 'composer.otherAddress' | transloco }}</a>
        </app-notice>
      }
      <app-send-options [outgoing]="outgoing" />
      <app-sending-fields [fields]="form.fields" [outgoing]="outgoing" />
      @if (form.model().channel === 'post') {
        <app-text-field
          kind="date"
          [field]="form.fields.receivedAt"
          [label]="'send.receivedAt' | transloco"
          [hint]="'send.receivedAtHint' | transloco"
        />
      }
      <app-request-letter [request]="request" />
    }
    <div class="rows">
      @if (outgoing()) {
        <a class="row" routerLink="../edit"
          ><span class="grow">{{ 'requests.edit' | transloco }}</span></a
        >
      }
      <a class="row" [routerLink]="path"
        ><span class="grow">{{ 'requests.details' | transloco }}</span></a
      >
    </div>
    <app-request-ending [request]="request" />
  }
  @if (outgoing(); as outgoing) {
    <app-send-footer
      footer
      [outgoing]="outgoing"
      [busy]="form.busy()"
      [error]="form.error()"
      (marked)="markAsSent()"
    />
  }
</app-page>
