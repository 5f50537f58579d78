html {
  font-family: var(--font);
}
@supports (-webkit-touch-callout: none) {
  /* Follows the text size that was chosen in iOS. */
  html {
    font: -apple-system-body;
  }
}
body {
  line-height: 1.45;
  overflow-wrap: anywhere;
}
:where(h1, h2, h3, p, ul, ol, dl, dd, figure) {
  margin: 0;
}
h1,
h2,
h3 {
  line-height: 1.25;
  font-weight: 650;
}
h2 {
  font-size: 1.0625rem;
}
h3 {
  font-size: 1rem;
}
a {
  color: var(--accent);
}
strong {
  font-weight: 600;
}
.headline {
  font-size: 1.25rem;
  font-weight: 650;
  line-height: 1.25;
}
.soft {
  color: var(--ink-soft);
}
.small {
  color: var(--ink-soft);
  font-size: 0.875rem;
}
.toned {
  color: var(--tone);
}
.prewrap {
  white-space: pre-wrap;
  user-select: text;
}
.centred {
  text-align: center;
}
.bullets {
  display: grid;
  gap: 4px;
  padding-inline-start: 1.25em;
}
.badge {
  display: inline-block;
  width: fit-content;
  padding: 2px 10px;
  border-radius: 0.75rem;
  background: var(--tone-tint);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
