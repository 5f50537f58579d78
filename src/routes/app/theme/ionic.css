:root,
:root.ios,
:root.md {
  --ion-font-family: var(--font);
  --ion-background-color: var(--ground);
  --ion-text-color: var(--ink);
  --ion-border-color: var(--line);
  --ion-toolbar-background: var(--ground);
  --ion-toolbar-color: var(--ink);
  --ion-overlay-background-color: var(--surface);
  --ion-tab-bar-background: var(--surface);
  --ion-tab-bar-background-focused: transparent;
  --ion-tab-bar-border-color: var(--line);
  --ion-tab-bar-color: var(--ink-soft);
  --ion-tab-bar-color-selected: var(--accent);
  --ion-color-primary: var(--accent);
  --ion-color-primary-contrast: var(--on-accent);
  --ion-color-primary-shade: var(--accent);
  --ion-color-primary-tint: var(--accent);
  --ion-color-danger: var(--danger);
  --ion-color-danger-contrast: var(--surface);
  --ion-color-danger-shade: var(--danger);
  --ion-color-danger-tint: var(--danger);
  --ion-background-color-step-100: var(--accent-tint);
  --ion-text-color-step-150: var(--ink);
  --ion-text-color-step-400: var(--ink-soft);
  --ion-text-color-step-450: var(--ink-soft);
}

ion-button {
  --border-radius: var(--radius-small);
  --border-width: 1px;
  --box-shadow: none;
  --background-focused-opacity: 0;
  --padding-top: 8px;
  --padding-bottom: 8px;
  min-height: 48px;
  margin: 0;
  font-size: 1rem;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}
ion-button[fill='clear'] {
  --border-width: 0;
}
:is(ion-button, ion-back-button, ion-tab-button)::part(native):focus-visible,
ion-toggle:focus-visible,
ion-alert .alert-wrapper :is(.alert-button, .alert-input):focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

:is(ion-back-button, ion-tab-button)::part(native):focus-visible {
  border-radius: var(--radius-small);
  outline-offset: -3px;
}
ion-toggle:focus-visible {
  border-radius: 4px;
  outline-offset: 6px;
}

ion-button[aria-busy='true'] {
  opacity: 0.6;
}
ion-content::part(scroll) {
  scroll-padding-block: 16px 48px;
}

ion-toggle {
  --track-background: var(--outline);
}
ion-toggle::part(label) {
  white-space: normal;
}
ion-toast {
  --background: var(--ink);
  --color: var(--ground);
  --button-color: var(--ground);
  --border-radius: var(--radius-small);
}
ion-alert.ios,
ion-alert.md {
  --background: var(--surface);
}

ion-alert.md {
  --min-width: min(20rem, 100vw - 32px);
  --max-width: min(24rem, 100vw - 32px);
}

/* The whole dialog scrolls, as it takes the focus and its message does not. */
ion-alert[class] .alert-wrapper.alert-wrapper {
  overflow-y: auto;
  border-radius: var(--radius);
}

ion-alert[class] .alert-wrapper.alert-wrapper > * {
  flex: none;
  max-height: none;
}

ion-alert[class] .alert-wrapper .alert-button-group {
  position: sticky;
  bottom: 0;
  background: var(--surface);
}

ion-alert[class] .alert-wrapper .alert-input {
  margin-block: 0 8px;
  padding: 11px 14px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-small);
  scroll-margin-block: 6rem;
}
ion-alert.md .alert-button.alert-button {
  min-height: 44px;
  border-radius: 8px;
  font-size: 1rem;
  font-weight: 600;
  text-transform: none;
}
