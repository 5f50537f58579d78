.stage {
  position: relative;
  align-self: center;
  max-width: 100%;
  cursor: crosshair;
  touch-action: none;
  user-select: none;
}
canvas {
  display: block;
  max-width: 100%;
  max-height: 55vh;
}
.box {
  position: absolute;
  cursor: move;
  touch-action: none;
}
.box[aria-pressed='true'] {
  box-shadow:
    0 0 0 1px var(--on-accent),
    0 0 0 3px var(--accent);
}
/* A thumb's room around a small dot, mostly outside the box so that the box can still be moved. */
[aria-pressed='true'] .corner {
  position: absolute;
  inset: calc(100% - 14px) auto auto calc(100% - 14px);
  width: 44px;
  height: 44px;
  background: radial-gradient(
    circle at 14px 14px,
    var(--accent) 7px,
    var(--on-accent) 7.5px 9px,
    transparent 9.5px
  );
  cursor: nwse-resize;
}
@media (hover: none) {
  :host:not(:has(:focus-visible)) #box-keys {
    display: none;
  }
}
