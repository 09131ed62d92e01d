import type { support as french } from '../fr/support';

export const support: typeof french = {
  navigation: { account: 'My account', signOut: 'Sign out' },
  clearSearch: 'Clear the search',
  loadMore: 'Show more',
  loadMoreFailed: 'Loading failed. Try again',
};
