.map-canvas,
.map-canvas > .leaflet-container {
  position: absolute;
  inset: 0;
  height: 100%;
  /* Keeps Leaflet's panes, which have high z-indexes, below the app's controls. */
  isolation: isolate;
}

.map-canvas[data-interactive='false'] {
  pointer-events: none;
}

.map-marker {
  display: block;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: inherit;
}
