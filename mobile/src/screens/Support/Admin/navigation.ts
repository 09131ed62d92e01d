import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Parameters come from the URL, so a screen validates each one that it reads. */
type AdminParamList = {
  Board: { orderId: string };
  Drivers: { view?: string; cityId?: string } | undefined;
  Cities: { cityId?: string } | undefined;
  Activity: { days?: string; cityId?: string } | undefined;
};

export type AdminScreenProps<Name extends keyof AdminParamList> = NativeStackScreenProps<
  AdminParamList,
  Name
>;
