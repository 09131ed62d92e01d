import type { PathConfigMap } from '@react-navigation/native';

import type { SavedAddressKind } from '@/api/generated';
import { AddressSearchScreen } from '@/screens/Customer/Addresses/AddressSearchScreen';
import { CityPickerScreen } from '@/screens/Customer/Addresses/CityPickerScreen';
import { EditSavedAddressScreen } from '@/screens/Customer/Addresses/EditSavedAddressScreen';
import { PickOnMapScreen } from '@/screens/Customer/Addresses/PickOnMapScreen';
import { SavedAddressesScreen } from '@/screens/Customer/Addresses/SavedAddressesScreen';
import { HomeScreen } from '@/screens/Customer/Home/HomeScreen';
import type { AddressField } from '@/stores/orderDraft';

import type { ScreenMap } from '../screenMap';

interface AddressParams {
  field: AddressField;
  /** Opens the next step of the order after the choice, instead of going back. */
  continuesToOrder?: boolean;
}

export type HomeParamList = {
  Home: undefined;
  AddressSearch: AddressParams;
  PickOnMap: AddressParams;
  CityPicker: undefined;
  SavedAddresses: undefined;
  EditSavedAddress: { addressId?: string; kind?: SavedAddressKind } | undefined;
};

export const homeScreens: ScreenMap<HomeParamList> = {
  Home: HomeScreen,
  AddressSearch: AddressSearchScreen,
  PickOnMap: PickOnMapScreen,
  CityPicker: CityPickerScreen,
  SavedAddresses: SavedAddressesScreen,
  EditSavedAddress: EditSavedAddressScreen,
};

const addressParamParsers = {
  field: (text: string): AddressField => (text === 'pickup' ? 'pickup' : 'dropoff'),
  continuesToOrder: (text: string) => text === 'true',
};

export const homeLinks: PathConfigMap<HomeParamList> = {
  Home: '',
  AddressSearch: { path: 'search/:field', parse: addressParamParsers },
  PickOnMap: { path: 'map/:field', parse: addressParamParsers },
  CityPicker: 'cities',
  SavedAddresses: 'addresses',
  EditSavedAddress: {
    path: 'addresses/edit',
    parse: { kind: (text: string) => (text === 'home' || text === 'work' ? text : 'other') },
  },
};
