summary.row {
  color: inherit;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: '';
  flex: none;
  width: 8px;
  height: 8px;
  border: solid var(--outline);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
[open] > summary::after {
  rotate: 225deg;
}
details app-candidate-list {
  --inset: 16px;
}
