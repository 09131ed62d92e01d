import { useConfig } from '@/hooks/useConfig';
import { callPhone } from '@/utils/callPhone';

/** Returns the props of a button that calls support. */
export function useSupportCall() {
  const supportPhone = useConfig()?.supportPhone;
  return {
    disabled: !supportPhone,
    onPress: () => supportPhone && callPhone(supportPhone),
  };
}
