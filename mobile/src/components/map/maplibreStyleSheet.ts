/**
 * The layout rules of the MapLibre elements that the app uses, in place of `maplibre-gl.css`, which
 * mostly holds the icons of unused controls. MapView.web.tsx sets the custom properties.
 */
export const MAPLIBRE_STYLE_SHEET = `
.maplibregl-map { overflow: hidden; -webkit-tap-highlight-color: transparent; }
.maplibregl-canvas-container { position: absolute; inset: 0; isolation: isolate; cursor: grab; user-select: none; }
.maplibregl-canvas-container:active { cursor: grabbing; }
.maplibregl-canvas-container, .maplibregl-canvas { touch-action: none; }
.maplibregl-canvas, .maplibregl-marker { position: absolute; top: 0; left: 0; }
.maplibregl-marker { padding: 0; border: 0; background: none; white-space: nowrap; will-change: transform; }
div.maplibregl-marker { pointer-events: none; }
button.maplibregl-marker { cursor: pointer; }
.maplibregl-ctrl-bottom-left { position: absolute; bottom: var(--map-padding-bottom); left: var(--map-padding-left); }
.maplibregl-ctrl-attrib {
  margin: 0 0 6px 16px;
  padding: 0 6px;
  border-radius: 6px;
  background-color: var(--map-ground-color);
  color: var(--map-text-color);
  font: 11px/16px var(--map-font-family);
}
.maplibregl-ctrl-attrib a { color: inherit; text-decoration: none; }
.maplibregl-ctrl-attrib-button, .maplibregl-attrib-empty { display: none; }
`;
