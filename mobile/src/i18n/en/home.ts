import type { home as french } from '../fr/home';

export const home: typeof french = {
  map: {
    label: 'Map',
    userPosition: 'Your position',
    vehicle: 'Pedicab',
    recenter: 'Recentre the map',
  },
  sheet: {
    expand: 'Show details',
    collapse: 'Hide details',
  },
  menu: {
    orders: 'Orders',
    profile: 'Profile',
  },
  offline: 'You can order as soon as you are back online.',
  card: {
    title: 'Ready to ride?',
    message: 'Save your card once. It is charged on arrival.',
    add: 'Add a card',
  },
  nextOrder: {
    requested: 'Finding a pedicab',
    assigned: 'Driver found',
    driver_en_route: 'Your pedicab is on its way',
    arrived: 'Your pedicab is here',
    in_progress: 'Trip in progress',
    others: 'See my other orders',
  },
  address: {
    passenger: {
      pickup: 'Where from?',
      dropoff: 'Where to?',
    },
    parcel: {
      pickup: 'Where is the parcel?',
      dropoff: 'Where is it going?',
    },
    unnamed: 'Point on the map ({{lat}}, {{lon}})',
    outsideServiceArea: 'Outside service area',
  },
  location: {
    locating: 'Finding your position…',
    enterAddress: 'Type an address',
    confirmPin: 'Confirm on the map',
    openSettings: 'Settings',
    approximate: {
      title: 'Approximate position',
      message: 'Show the driver where to find you.',
    },
    denied: {
      title: 'Location is off',
      message: 'You can still order with an address.',
    },
    timedOut: {
      title: 'Position not found',
      message: 'The signal is too weak here.',
    },
    unavailable: {
      title: 'Position unavailable',
      message: 'Check that location is turned on.',
    },
    outsideServiceArea: {
      title: 'No pedicabs here yet',
      message: 'Nearest service area: {{cityName}}.',
    },
  },
  city: {
    title: 'Choose a city',
    choose: 'Choose a city',
    unknown: 'City',
    withArrival: '{{cityName}} · {{duration}} away',
    search: 'Search for a city',
    searchExample: 'Paris, Lyon, Nice…',
    here: 'You are here',
    noMatch: 'Cabriole does not serve this city yet',
    showAll: 'Show all cities',
  },
  search: {
    title: {
      pickup: 'Pickup point',
      dropoff: 'Destination',
    },
    clear: 'Clear',
    currentPosition: 'Current position',
    pickOnMap: 'Choose on the map',
    saved: 'Saved',
    recent: 'Recent',
    noMatch: 'No address found',
    noMatchHint: 'Check the spelling or try a place nearby.',
    failed: 'The search failed',
    otherCity: '{{locality}} · outside this service area',
    notServed: '{{locality}} · not served',
  },
  pickOnMap: {
    hint: 'Move the map under the pin.',
    searching: 'Finding the address…',
    confirm: {
      pickup: 'Confirm pickup point',
      dropoff: 'Confirm destination',
    },
  },
  saved: {
    title: 'Saved addresses',
    newTitle: 'New address',
    editTitle: 'Edit address',
    emptyTitle: 'Your rides in two taps',
    emptyMessage: 'Save home, work or school to find them on the home screen.',
    loadFailed: 'Addresses unavailable',
    add: 'Add an address',
    addThisAddress: 'Add the address',
    kind: 'Kind of address',
    kinds: {
      home: 'Home',
      work: 'Work',
      other: 'Other',
    },
    label: 'Name',
    labelExample: 'School, gym…',
    address: 'Address',
    addressRequired: 'Search for an address, then choose it from the list.',
    replaces: 'This will replace {{address}}.',
    delete: 'Delete the address',
    deleteTitle: 'Delete “{{title}}”?',
  },
};
