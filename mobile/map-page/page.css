html,
body,
#map {
  position: fixed;
  inset: 0;
  margin: 0;
  overflow: hidden;
  touch-action: none;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

canvas {
  position: absolute;
  top: 0;
  left: 0;
  cursor: grab;
}

canvas:focus-visible {
  outline-offset: -3px;
}

#marks {
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.maplibregl-canvas-container {
  height: 100%;
}
