:host {
  display: contents;
}
.column {
  max-width: var(--column);
  margin-inline: auto;
  padding-inline: max(16px, var(--ion-safe-area-left)) max(16px, var(--ion-safe-area-right));
}
header {
  padding-top: var(--ion-safe-area-top);
  background: var(--ground);
}
.bar {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 60px;
  padding-block: 6px;
}
h1 {
  flex: 1;
  font-size: min(1.75rem, 10vw);
  letter-spacing: -0.01em;
}
.nested h1 {
  font-size: min(1.1875rem, 7vw);
}
ion-back-button {
  --color: var(--accent);
  --min-width: 44px;
  --min-height: 44px;
  --icon-font-size: 24px;
  display: block;
  flex: none;
  margin-inline-start: -10px;
}
.body {
  container-type: inline-size;
  padding-block: 4px calc(24px + var(--page-inset-bottom, var(--ion-safe-area-bottom)));
}
footer {
  position: relative;
  max-height: 45%;
  padding-block: 12px calc(12px + var(--page-inset-bottom, var(--ion-safe-area-bottom)));
  overflow-y: auto;
  border-top: 1px solid var(--line);
  background: var(--ground);
}
footer.shielded::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 2;
}
footer:has(> :empty) {
  display: none;
}
:host-context(ion-tabs) {
  --page-inset-bottom: 0px;
}
.skeleton {
  height: 96px;
}
@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: breathe 1s ease-in-out infinite alternate;
  }
}
@keyframes breathe {
  to {
    opacity: 0.45;
  }
}
