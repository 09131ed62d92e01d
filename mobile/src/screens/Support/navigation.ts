import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every parameter comes from the URL, so a screen validates it before use. */
type SupportParamList = {
  Board: { orderId?: string; queue?: string; cityId?: string } | undefined;
  Payments: { status?: string } | undefined;
};

export type SupportScreenProps<Name extends keyof SupportParamList> = NativeStackScreenProps<
  SupportParamList,
  Name
>;
