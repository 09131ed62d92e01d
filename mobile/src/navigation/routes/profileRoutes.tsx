import type { PathConfigMap } from '@react-navigation/native';

import type { ScreenMap } from '@/navigation/screenMap';
import { CardScreen } from '@/screens/Customer/Profile/CardScreen';
import { DeleteAccountScreen } from '@/screens/Customer/Profile/DeleteAccountScreen';
import { EditProfileScreen } from '@/screens/Customer/Profile/EditProfileScreen';
import { ProfileScreen } from '@/screens/Customer/Profile/ProfileScreen';

export type ProfileParamList = {
  Profile: undefined;
  EditProfile: undefined;
  DeleteAccount: undefined;
  Card: undefined;
};

export const profileScreens: ScreenMap<ProfileParamList> = {
  Profile: ProfileScreen,
  EditProfile: EditProfileScreen,
  DeleteAccount: DeleteAccountScreen,
  Card: CardScreen,
};

export const profileLinks: PathConfigMap<ProfileParamList> = {
  Profile: 'profile',
  EditProfile: 'profile/edit',
  DeleteAccount: 'profile/delete',
  Card: 'card',
};
