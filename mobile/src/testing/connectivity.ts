import { act } from '@testing-library/react-native';

import { useConnectivityStore } from '@/stores/connectivity';

export function setOffline(isOffline = true) {
  act(() => useConnectivityStore.setState({ isOffline }));
}
