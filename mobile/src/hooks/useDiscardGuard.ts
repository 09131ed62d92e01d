import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from '@/components/ConfirmDialog';

/** Asks for confirmation before the screen is removed while `isDirty` is true. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
