export const support = {
  navigation: { account: 'Mon compte', signOut: 'Déconnexion' },
  clearSearch: 'Effacer la recherche',
  loadMore: 'Afficher la suite',
  loadMoreFailed: 'Échec du chargement. Réessayer',
};
