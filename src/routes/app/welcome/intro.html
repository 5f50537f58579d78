<div class="top">
  <h2>{{ 'welcome.headline' | transloco }}</h2>
  <svg viewBox="0 0 120 112" aria-hidden="true">
    <rect class="faint" x="14" y="12" width="72" height="88" rx="9" transform="rotate(-9 50 56)" />
    <g transform="rotate(4 66 54)">
      <rect class="paper" x="28" y="6" width="76" height="94" rx="9" />
      <rect class="ink" x="38" y="17" width="16" height="16" rx="5" />
      <path class="line strong" d="M62 21h24" />
      <path class="line" d="M62 30h15M40 46h52M40 56h52M40 66h32M40 85h52" />
      <path class="line strong" d="M40 85h26" />
    </g>
    <circle class="seal" cx="98" cy="90" r="18" />
    <path class="line strong" d="m90 90 6 6 10-12" />
  </svg>
</div>
<ul>
  @for (point of points; track point.key) {
    <li><ion-icon [icon]="point.icon" aria-hidden="true" />{{ point.key | transloco }}</li>
  }
</ul>
