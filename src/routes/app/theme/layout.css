.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.stack.tight {
  gap: 8px;
}
.stack.loose {
  gap: 24px;
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.cluster.apart {
  justify-content: space-between;
}
.card {
  padding: 16px;
  border-radius: var(--radius);
  background: var(--surface);
}

/* A card of rows. Each row is a link, a button, a label or a plain box. */
.rows {
  padding: 0;
  overflow: hidden;
  border-radius: var(--radius);
  background: var(--surface);
  list-style: none;
}
.rows > * + * {
  border-top: 1px solid var(--line);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 56px;
  padding: 12px 16px;
  color: inherit;
  text-align: start;
  text-decoration: none;
}
.row > ion-icon {
  flex: none;
  color: var(--tone);
  font-size: 22px;
}
.grow {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}
:is(a, button, label).row {
  cursor: pointer;
}
:is(a, button, label).row:active {
  background: var(--accent-tint);
}
.row:focus-visible {
  border-radius: var(--radius);
  outline-offset: -3px;
}
.row.row:disabled {
  background: none;
  color: var(--ink-soft);
  cursor: default;
}

/* What stands at the end of the row goes below its text where large type leaves no room. */
.row.wraps {
  flex-wrap: wrap;
}

.row.wraps > .grow {
  flex-basis: 8rem;
}

/* A chevron: to the right where a row leads on, down or up where something unfolds. */
:is(a.row, .row.leads, .row[aria-expanded], summary)::after {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  border: solid var(--outline);
  border-width: 2px 2px 0 0;
  rotate: 45deg;
}

:is(.row[aria-expanded], summary)::after {
  translate: 0 -2px;
  rotate: 135deg;
}

:is(.row[aria-expanded='true'], [open] > summary)::after {
  translate: 0 2px;
  rotate: -45deg;
}

summary:not(.row)::after {
  border-color: currentColor;
}

/* Terms with their values. */
.facts {
  display: grid;
  gap: 12px;
}
.facts dt {
  color: var(--ink-soft);
  font-size: 0.875rem;
}
