import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import type { StyleSpecification } from 'maplibre-gl';

import { useConfig } from '@/hooks/useConfig';
import { useTheme } from '@/theme';

async function fetchStyle(url: string): Promise<StyleSpecification> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.json();
}

function createStyleOptions(url: string | null | undefined) {
  return queryOptions({
    queryKey: ['mapStyle', url],
    queryFn: url ? () => fetchStyle(url) : skipToken,
    staleTime: Infinity,
  });
}

/** Returns the theme's MapLibre style. Both are fetched, so that the theme can change offline. */
export function useMapStyle(): StyleSpecification | undefined {
  const { scheme } = useTheme();
  const config = useConfig();
  const light = useQuery(createStyleOptions(config?.mapStyleUrl));
  const dark = useQuery(createStyleOptions(config?.mapStyleDarkUrl || config?.mapStyleUrl));
  return { light, dark }[scheme].data;
}
