export const home = {
  map: {
    label: 'Carte',
    userPosition: 'Votre position',
    vehicle: 'Cyclo',
    recenter: 'Recentrer la carte',
  },
  sheet: { expand: 'Afficher les détails', collapse: 'Masquer les détails' },
};
