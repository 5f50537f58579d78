.views {
  display: flex;
  padding: 3px;
  border-radius: var(--radius-small);
  background: var(--line);
}
.views button {
  flex: 1;
  min-height: 44px;
  padding: 4px 8px;
  border-radius: calc(var(--radius-small) - 3px);
  font-weight: 600;
}
.views button:active {
  opacity: 0.6;
}
.views [aria-pressed='true'] {
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--outline);
  color: var(--accent);
}
