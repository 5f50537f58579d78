@let leak = hit();
<app-page [heading]="leak?.breachName ?? ('tabs.leaks' | transloco)" back="/leaks" [data]="data">
  @if (leak) {
    <div class="card stack">
      <app-leak-badges [hit]="leak" />
      <dl class="facts">
        <div>
          <dt>{{ 'leaks.date' | transloco }}</dt>
          <dd>{{ leak | breachDate }}</dd>
        </div>
        @if (address(); as address) {
          <div>
            <dt>{{ 'leaks.add.label' | transloco }}</dt>
            <dd>{{ address.email }}</dd>
          </div>
        }
        <div>
          <dt>{{ 'leaks.exposed' | transloco }}</dt>
          <dd>
            <ul class="bullets">
              @for (type of leak.dataClasses | dataTypes; track $index) {
                <li>{{ type }}</li>
              }
            </ul>
          </dd>
        </div>
      </dl>
      <p class="small">{{ 'leaks.exposedNote' | transloco }}</p>
      @if (leak.kind !== 'breach') {
        <app-notice tone="neutral">{{ 'leaks.about.' + leak.kind | transloco }}</app-notice>
      } @else if (leak.unverified) {
        <app-notice tone="neutral">{{ 'leaks.about.unverified' | transloco }}</app-notice>
      }
    </div>

    <app-leak-steps [hit]="leak" />

    @if (blamedDomain(leak); as domain) {
      <div class="card stack tight">
        <h2>{{ 'leaks.act.title' | transloco: { company: leak.company?.name ?? domain } }}</h2>
        <p class="soft">{{ 'leaks.act.text' | transloco }}</p>
        <ion-button fill="outline" (click)="write(leak, 'erase_full')">{{
          'leaks.act.erase' | transloco
        }}</ion-button>
        <app-why-note>{{ 'leaks.act.why' | transloco }}</app-why-note>
      </div>
      <app-related-claims [leakId]="leak.id" />
    }

    <div>
      @if (leak.dataClasses.length > 0) {
        <details class="small">
          <summary>{{ 'leaks.original' | transloco }}</summary>
          <p lang="en">{{ leak.dataClasses.join(', ') }}</p>
        </details>
      }
      <app-provider-credit [provider]="leak.provider" />
    </div>
  } @else if (leaks.hits.value()) {
    <app-notice tone="neutral">{{ 'errors.not_found' | transloco }}</app-notice>
  }
  @if (leak && blamedDomain(leak)) {
    <ion-button footer (click)="write(leak, 'access')">{{
      'leaks.act.ask' | transloco
    }}</ion-button>
  }
</app-page>
