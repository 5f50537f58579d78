:host {
  --panel: var(--accent);
  --on-panel: var(--on-accent);
  display: grid;
  gap: 16px;
  padding: 20px;
  border-radius: var(--radius);
  background: var(--panel);
  color: var(--on-panel);
}
@media (prefers-color-scheme: dark) {
  :host {
    --panel: var(--accent-tint);
    --on-panel: var(--ink);
  }
}
.top {
  display: flex;
  align-items: center;
  gap: 12px;
}
h2 {
  flex: 1;
  font-size: clamp(1.125rem, 6.4vw, 1.5rem);
  letter-spacing: -0.01em;
}
svg {
  flex: none;
  width: min(112px, 28vw);
}
@container (max-width: 12rem) {
  svg {
    display: none;
  }
}

.faint,
.paper,
.seal {
  fill: var(--on-panel);
}
.faint {
  opacity: 0.25;
}
.seal {
  stroke: var(--panel);
  stroke-width: 4;
}
.ink {
  fill: var(--panel);
}
.line {
  fill: none;
  opacity: 0.22;
  stroke: var(--panel);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 4;
}
.line.strong {
  opacity: 1;
}
ul {
  display: grid;
  gap: 10px;
  padding: 0;
  font-size: 0.9375rem;
}
li {
  display: flex;
  gap: 12px;
}
ion-icon {
  flex: none;
  margin-top: 1px;
  font-size: 20px;
}
