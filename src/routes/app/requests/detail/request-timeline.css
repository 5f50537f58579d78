li {
  position: relative;
  padding: 0 0 12px 24px;
}
li:last-child {
  padding-bottom: 0;
}
li::before,
li:not(:last-child)::after {
  content: '';
  position: absolute;
}
li::before {
  inset: 0.4rem auto auto 0;
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--accent);
}
li:not(:last-child)::after {
  inset: calc(0.4rem + 14px) auto 0 4px;
  width: 2px;
  background: var(--line);
}
.cluster {
  gap: 0 20px;
  font-size: 0.9375rem;
}
