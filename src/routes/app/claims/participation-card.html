@let own = participation(); @let now = standing();
<div class="stack tight" role="status">
  <span class="badge" [attr.data-tone]="tones[now]">
    {{ 'claims.status.' + own.status | transloco }}
  </span>
  <h2 class="headline">{{ 'claims.standing.' + now | transloco }}</h2>
  @if (now === 'toRegister' || now === 'missed' || now === 'mayBeCovered') {
    <p>{{ 'claims.advice.' + now | transloco }}</p>
  }
  @if (now === 'mayBeCovered') {
    <p class="small">{{ 'claims.facts.cost' | transloco }}</p>
    <p>{{ own.claim.cost ?? ('claims.facts.unknown' | transloco) }}</p>
  }
</div>

@if (own.claim.mode === 'external') {
  @if (own.claim.joinUrl ?? own.claim.organiserUrl; as url) {
    <ion-button [fill]="now === 'toRegister' ? 'solid' : 'outline'" (click)="browser.open(url)">
      {{ 'claims.goToOrganiser' | transloco }}
    </ion-button>
  }
  @let isRegistered = now === 'registered';
  @if (now === 'toRegister') {
    <ion-button fill="outline" [attr.aria-busy]="busy()" (click)="markRegistered(true)">
      {{ 'claims.confirmRegistered' | transloco }}
    </ion-button>
  } @else {
    <button type="button" class="link" (click)="markRegistered(!isRegistered)">
      {{ (isRegistered ? 'claims.undoRegistered' : 'claims.confirmRegistered') | transloco }}
    </button>
  }
}

<div>
  @if (own.answers.length > 0) {
    <details>
      <summary>{{ 'claims.yourAnswers' | transloco }}</summary>
      <dl class="facts">
        @for (given of own.answers; track given.questionId) {
          <div>
            <dt>{{ given.question }}</dt>
            <dd>{{ (given.answer ? 'common.yes' : 'common.no') | transloco }}</dd>
          </div>
        }
      </dl>
    </details>
  }
  @if (own.status === 'submitted') {
    <button type="button" class="link" (click)="withdraw()">
      {{ 'claims.withdraw' | transloco }}
    </button>
  }
</div>
