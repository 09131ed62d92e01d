/* The custom properties are set by MapView.web.tsx and inherited from the map's container. */
.maplibregl-map .maplibregl-ctrl-bottom-left {
  bottom: var(--map-padding-bottom);
  left: var(--map-padding-left);
}

.maplibregl-map .maplibregl-ctrl-bottom-left .maplibregl-ctrl-attrib {
  margin: 0 0 6px 16px;
  border-radius: 6px;
  background-color: var(--map-ground-color);
  color: var(--map-text-color);
  font: 11px/16px var(--map-font-family);
}

.maplibregl-map .maplibregl-ctrl-attrib a {
  color: inherit;
}

.maplibregl-map .maplibregl-marker {
  padding: 0;
  border: 0;
  background: none;
}

.maplibregl-map button.maplibregl-marker {
  cursor: pointer;
}

.maplibregl-map .maplibregl-canvas-container {
  isolation: isolate;
}

.maplibregl-map div.maplibregl-marker {
  pointer-events: none;
}
