:root {
  color-scheme: light dark;
  --ground: #f3f5f9;
  --surface: #ffffff;
  --ink: #101a2e;
  --ink-soft: #515d74;
  --line: #dde2ec;
  --outline: #7c879c;
  --accent: #173f8f;
  --on-accent: #ffffff;
  --accent-tint: #e3ebfb;
  --warning: #855000;
  --warning-tint: #fdf1d8;
  --danger: #b0221c;
  --danger-tint: #fde8e6;
  --success: #14663f;
  --success-tint: #e0f3e9;
  --radius: 16px;
  --radius-small: 12px;
  --column: 44rem;
  --font: system-ui, -apple-system, 'Segoe UI', Roboto, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0b111d;
    --surface: #161f30;
    --ink: #eaeff8;
    --ink-soft: #a3afc4;
    --line: #28344b;
    --outline: #71809b;
    --accent: #9bbaff;
    --on-accent: #0b1a3a;
    --accent-tint: #1e2e50;
    --warning: #f3c169;
    --warning-tint: #382b12;
    --danger: #ff9d94;
    --danger-tint: #3e1d1e;
    --success: #7fd6a7;
    --success-tint: #14332a;
  }
}

/* Notices, badges, bars and icons take their colour from the nearest `data-tone`. */
:root,
[data-tone='info'] {
  --tone: var(--accent);
  --tone-tint: var(--accent-tint);
}
[data-tone='neutral'] {
  --tone: var(--ink-soft);
  --tone-tint: var(--line);
}
[data-tone='warning'] {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}
[data-tone='danger'] {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}
[data-tone='success'] {
  --tone: var(--success);
  --tone-tint: var(--success-tint);
}
