@let facts = claim(); @let unknown = 'claims.facts.unknown' | transloco;
<dl class="card facts">
  <div>
    <dt>{{ 'claims.facts.sum' | transloco }}</dt>
    <dd>
      @if (facts.compensationMin !== null || facts.compensationMax !== null) {
        <app-claim-sum class="headline" [claim]="facts" />
        <span>{{ facts.compensationNote }}</span>
        <span class="small">{{ 'claims.facts.sumNote' | transloco }}</span>
      } @else {
        {{ facts.compensationNote ?? unknown }}
      }
    </dd>
  </div>
  <div>
    <dt>{{ 'claims.facts.cost' | transloco }}</dt>
    <dd>{{ facts.cost ?? unknown }}</dd>
  </div>
  <div>
    <dt>{{ 'claims.facts.closesAt' | transloco }}</dt>
    <dd>{{ facts.closesAt ? (facts.closesAt | day) : unknown }}</dd>
  </div>
  @if (facts.optMode || facts.mode === 'external') {
    <div>
      <dt>{{ 'claims.facts.optMode' | transloco }}</dt>
      <dd>{{ facts.optMode ? ('claims.facts.' + facts.optMode | transloco) : unknown }}</dd>
    </div>
  }
  @if (facts.organiser || facts.organiserUrl) {
    <div>
      <dt>{{ 'claims.facts.organiser' | transloco }}</dt>
      <dd>
        <span>{{ facts.organiser }}</span>
        @if (facts.organiserUrl; as url) {
          <button type="button" class="link" (click)="browser.open(url)">{{ hostOf(url) }}</button>
        }
      </dd>
    </div>
  }
  @if (facts.statusNote) {
    <div>
      <dt>{{ 'claims.facts.news' | transloco }}</dt>
      <dd class="prewrap" [textContent]="facts.statusNote"></dd>
    </div>
  }
  @if (facts.sourceUrl; as url) {
    <div>
      <dt>{{ 'claims.facts.source' | transloco }}</dt>
      <dd>
        <button type="button" class="link" (click)="browser.open(url)">{{ hostOf(url) }}</button>
      </dd>
    </div>
  }
  @if (facts.lastCheckedAt; as checked) {
    <div>
      <dt>{{ 'claims.facts.checked' | transloco }}</dt>
      <dd>{{ checked | day }}</dd>
    </div>
  }
</dl>
