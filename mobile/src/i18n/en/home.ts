import type { home as french } from '../fr/home';

export const home: typeof french = {
  map: {
    label: 'Map',
    userPosition: 'Your position',
    vehicle: 'Pedicab',
    recenter: 'Recentre the map',
  },
  sheet: { expand: 'Show details', collapse: 'Hide details' },
};
