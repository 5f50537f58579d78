:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
}
:where(button) {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
:where(fieldset, legend) {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 1px;
}
[tabindex='-1']:focus-visible {
  outline: none;
}
input:is([type='checkbox'], [type='radio']) {
  display: grid;
  flex: none;
  place-content: center;
  width: 22px;
  height: 22px;
  margin: 0;
  border: 2px solid var(--outline);
  border-radius: 6px;
  appearance: none;
}
input[type='radio'] {
  border-radius: 50%;
}
input[type='radio']:checked {
  border: 7px solid var(--accent);
}
input[type='checkbox']:checked {
  border-color: var(--accent);
  background: var(--accent);
}
input[type='checkbox']:checked::after {
  content: '';
  width: 6px;
  height: 12px;
  margin-top: -3px;
  border: solid var(--on-accent);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}

.field-label {
  font-size: 0.9375rem;
  font-weight: 600;
}
legend.field-label {
  margin-bottom: 8px;
}
.control {
  width: 100%;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-small);
  background: var(--surface);
  scroll-margin-block: 96px;
}
.control::placeholder {
  color: var(--ink-soft);
}
.control[aria-invalid='true'] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
select.control {
  padding-inline-end: 40px;
  background:
    linear-gradient(45deg, transparent 50%, var(--ink-soft) 50%) right 22px center / 6px 6px
      no-repeat,
    linear-gradient(-45deg, transparent 50%, var(--ink-soft) 50%) right 16px center / 6px 6px
      no-repeat var(--surface);
  text-overflow: ellipsis;
  appearance: none;
}
.control:focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
textarea.control {
  min-height: 5.5rem;
  field-sizing: content;
  resize: vertical;
}

/* A quiet action inside a card or a sentence. */
.link,
:where(summary) {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  min-width: 44px;
  min-height: 44px;
  border-radius: 4px;
  color: var(--accent);
  font-weight: 600;
  text-align: start;
  text-decoration: none;
  cursor: pointer;
}

summary::-webkit-details-marker {
  display: none;
}

summary:not(.row) {
  display: flex;
  gap: 10px;
  padding-inline-end: 4px;
}

/* One of a few quiet actions that stand side by side. */
.link.tile {
  flex: 1 1 5rem;
  flex-direction: column;
  align-self: stretch;
  gap: 2px;
  min-width: min-content;
  padding: 12px 8px;
  border-radius: var(--radius);
  background: var(--surface);
  font-size: 0.9375rem;
  text-align: center;
  overflow-wrap: normal;
}
app-notice .link:last-child {
  margin-bottom: -10px;
}
.link ion-icon {
  flex: none;
  font-size: 20px;
}
:is(.link, summary, .chip):active {
  opacity: 0.6;
}

/* One of a few choices or filters: a label around a radio button, or a button with aria-pressed. */
.chip {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-width: 56px;
  min-height: 44px;
  padding: 4px 16px;
  border: 1px solid var(--outline);
  border-radius: 22px;
  background: var(--surface);
  font-size: 0.9375rem;
  font-weight: 600;
  cursor: pointer;
}
.chip:is([aria-pressed='true'], :has(:checked)) {
  border-color: var(--accent);
  background: var(--accent-tint);
  box-shadow: 0 0 0 1px var(--accent);
  color: var(--accent);
}
.chip:has(:focus-visible) {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
.chip input[type] {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
