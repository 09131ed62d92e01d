import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';

/** Successive steps share one position on screen, where a double tap would make two of them. */
const ENABLE_DELAY_MS = 800;

export type NextState = 'arrived' | 'in_progress' | 'completed';

export function NextStepButton({ state, onPress }: { state: NextState; onPress: () => void }) {
  const { t } = useTranslation('driver');
  const [enabledState, setEnabledState] = useState<NextState | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setEnabledState(state), ENABLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [state]);
  return (
    <Button
      size="large"
      label={t(`order.next.${state}`)}
      disabled={enabledState !== state}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
