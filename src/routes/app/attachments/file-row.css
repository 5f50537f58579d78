:host {
  display: flex;
  align-items: center;
}
.row {
  flex: 1;
  min-width: 0;
  padding-inline-end: 4px;
}
.row[aria-busy='true'] {
  opacity: 0.6;
}
.end {
  flex: none;
  justify-content: center;
  margin-inline-end: 6px;
  color: var(--ink-soft);
}
progress {
  width: 100%;
  accent-color: var(--accent);
}
