import type { StateCreator, StoreApi } from 'zustand';

const zustand = jest.requireActual('zustand');
const stores = new Set<StoreApi<unknown>>();

function createTrackedStore(createState: StateCreator<unknown>) {
  const store = zustand.create(createState);
  stores.add(store);
  return store;
}

/** The zustand module, with a `create` that records each store for `resetStores`. */
export const trackedZustand = {
  ...zustand,
  create: (createState?: StateCreator<unknown>) =>
    createState ? createTrackedStore(createState) : createTrackedStore,
};

export function resetStores() {
  stores.forEach((store) => store.setState(store.getInitialState(), true));
}
