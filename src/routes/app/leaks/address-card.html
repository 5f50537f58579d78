@let item = address();
<div class="rows">
  <div class="row">
    <div class="grow">
      <h2>{{ item.email }}</h2>
      <div class="small" role="status">
        @if (checking()) {
          <p>{{ 'leaks.checking' | transloco }}</p>
        } @else if (item.lastCheckedAt; as checkedAt) {
          @if (item.leakCount > 0) {
            <p>
              <strong>{{ 'leaks.count' | transloco: { count: item.leakCount } }}</strong>
            </p>
          }
          <p>{{ 'leaks.checkedAt' | transloco: { when: checkedAt | moment } }}</p>
        } @else {
          <p>{{ (item.verified ? 'leaks.notChecked' : 'leaks.notConfirmed') | transloco }}</p>
        }
      </div>
    </div>
    <button
      type="button"
      class="link remove"
      [attr.aria-label]="'leaks.remove.label' | transloco: { email: item.email }"
      (click)="remove()"
    >
      <ion-icon [icon]="removeIcon" aria-hidden="true" />
    </button>
  </div>

  @if (refusal() || (item.lastCheckFailed && !checking())) {
    <div class="row">
      <div class="grow">
        <app-notice tone="warning" role="alert">
          <strong>{{ refusal()?.message ?? ('errors.leak_check_failed' | transloco) }}</strong>
          @if (refusal()?.retryAt; as retryAt) {
            <span>{{ 'leaks.retryAt' | transloco: { when: retryAt | moment: 'up' } }}</span>
          }
        </app-notice>
      </div>
    </div>
  }
  @if (isClear()) {
    <div class="row">
      <div class="grow">
        <app-notice tone="success">
          <strong>{{ 'leaks.none' | transloco }}</strong>
          <span>{{ 'leaks.noneLimits' | transloco }}</span>
        </app-notice>
      </div>
    </div>
  }
  @if (!item.verified && !item.own) {
    <a class="row" [routerLink]="['/leaks/confirm', item.id]">
      <strong class="grow">{{ 'leaks.confirm.title' | transloco }}</strong>
    </a>
  }
  @for (hit of hits(); track hit.id) {
    <a class="row" [routerLink]="['/leaks', hit.id]">
      <span class="grow">
        <strong>{{ hit.breachName }}</strong>
        <span class="small">{{ hit | breachDate }}</span>
        <span class="small">{{ (hit.dataClasses | dataTypes).join(' · ') }}</span>
        <app-leak-badges [hit]="hit" />
      </span>
    </a>
  }
</div>

@if (!item.verified && item.own) {
  <app-verify-notice />
}
