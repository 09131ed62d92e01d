import type { Map as MapLibreMap, StyleSpecification } from 'maplibre-gl';
import { createContext } from 'react';

/** Null until the map accepts layers. */
export const MapLibreContext = createContext<MapLibreMap | null>(null);

/** Prefix of the ids of the sources and layers that the app adds to the base style. */
export const OVERLAY_PREFIX = 'overlay:';

/** A style without layers: the container's background colour shows through it. */
export const EMPTY_STYLE: StyleSpecification = { version: 8, sources: {}, layers: [] };

/** Carries the app's overlays over to a new base style, which would otherwise remove them. */
export function preserveOverlays(
  previous: StyleSpecification = EMPTY_STYLE,
  next: StyleSpecification,
): StyleSpecification {
  const sources = Object.entries(previous.sources).filter(([id]) => id.startsWith(OVERLAY_PREFIX));
  const layers = previous.layers.filter(({ id }) => id.startsWith(OVERLAY_PREFIX));
  return {
    ...next,
    sources: { ...next.sources, ...Object.fromEntries(sources) },
    layers: [...next.layers, ...layers],
  };
}
