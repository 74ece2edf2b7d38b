/* The element name outranks MapLibre's `position: relative`. */
div.map {
  position: absolute;
  inset: 0;
  /* Keeps the markers' z-index below the app's sheets and buttons. */
  isolation: isolate;
}

.map canvas {
  outline: none;
}

.map-credit {
  position: absolute;
  z-index: 1;
  padding: 1px 5px;
  border-radius: 4px;
  font:
    10px/14px system-ui,
    sans-serif;
  pointer-events: none;
  text-size-adjust: 100%;
}
