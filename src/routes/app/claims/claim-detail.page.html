@let shown = isLoaded() ? claim() : undefined; @let joining = form();
<app-page back="/claims" [heading]="'claims.claim' | transloco" [data]="data">
  @if (shown) {
    <div class="stack tight">
      <h2 class="headline">{{ shown.title }}</h2>
      <p class="soft">{{ shown.companyName }}</p>
      @if (match(); as match) {
        <app-claim-reasons [claim]="match" />
      }
    </div>
    @if (own(); as own) {
      <app-participation-card [participation]="own" />
    }
    <p class="prewrap" [textContent]="shown.summary"></p>
    @if (!isOpen()) {
      <app-notice tone="neutral">{{ 'claims.closedText' | transloco }}</app-notice>
    } @else if (!shown.confirmedOpen) {
      <app-notice>{{ 'claims.unconfirmed' | transloco }}</app-notice>
    }
    <app-claim-facts [claim]="shown" />
    @if (joining) {
      <app-join-questions [claim]="shown" [form]="joining" />
    } @else if (!own() && shown.questions.length > 0) {
      <ul class="bullets">
        @for (question of shown.questions; track question.id) {
          <li>{{ question.text }}</li>
        }
      </ul>
    }
    <p class="small centred">{{ 'common.disclaimer' | transloco }}</p>
  } @else if (isLoaded()) {
    <app-notice tone="neutral">{{ 'errors.not_found' | transloco }}</app-notice>
  }
  @if (shown && joining) {
    <div footer class="stack tight">
      <app-form-error [message]="errorOf(joining)" />
      <ion-button [attr.aria-busy]="joining.busy()" (click)="join(shown, joining)">
        {{ 'claims.join' | transloco }}
      </ion-button>
    </div>
  }
</app-page>
