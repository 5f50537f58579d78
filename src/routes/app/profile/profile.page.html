<app-page [heading]="'tabs.profile' | transloco" [data]="[account.query]">
  @if (account.query.value(); as user) {
    <div class="rows">
      <a class="row" routerLink="details">
        <app-monogram [name]="user.fullName ?? ''" />
        <span class="grow">
          <span class="visually-hidden">{{ 'profile.details' | transloco }}</span>
          <strong>{{ user.fullName }}</strong>
          <span class="small">{{ user.email }}</span>
          @if (user.country) {
            <span class="small">{{ countryName(user.country) }}</span>
          }
        </span>
      </a>
    </div>
    <app-verify-notice />

    <section class="stack tight">
      <h2>{{ 'profile.settings' | transloco }}</h2>
      <div class="rows">
        <div class="row">
          <ion-toggle
            #reminders
            class="grow"
            justify="space-between"
            [checked]="user.remindersOn"
            (ionChange)="switchReminders(reminders)"
          >
            <span class="grow">
              {{ 'profile.reminders' | transloco }}
              <span class="small">{{ 'profile.remindersHint' | transloco }}</span>
            </span>
          </ion-toggle>
        </div>
      </div>
      <app-reminder-banner />
      <app-crash-reports-switch />
    </section>
    <app-language-picker />

    <section class="stack tight">
      <h2>{{ 'profile.yourData' | transloco }}</h2>
      <div class="rows">
        <app-export-rows />
        <a class="row" data-tone="danger" routerLink="delete-account">
          <ion-icon [icon]="deleteIcon" aria-hidden="true" />
          <span class="grow toned">{{ 'deletion.title' | transloco }}</span>
        </a>
      </div>
    </section>

    <section class="stack tight">
      <h2>{{ 'security.title' | transloco }}</h2>
      <div class="rows">
        @for (row of securityRows; track row.path) {
          <a class="row" [routerLink]="row.path">
            <ion-icon [icon]="row.icon" aria-hidden="true" />
            <span class="grow">{{ row.key | transloco }}</span>
          </a>
        }
      </div>
    </section>

    <div class="rows">
      <a class="row" routerLink="privacy"
        ><span class="grow">{{ 'privacy.title' | transloco }}</span></a
      >
      <a class="row" routerLink="imprint"
        ><span class="grow">{{ 'imprint.title' | transloco }}</span></a
      >
    </div>
    <ion-button fill="outline" (click)="signOut.run()">{{
      'profile.signOut' | transloco
    }}</ion-button>
    <p class="small centred">{{ 'companies.credit' | transloco }}</p>
  }
</app-page>
