import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';

/** Successive steps share one position on screen, where a double tap would make two of them. */
const ARMING_DELAY_MS = 800;

export type NextState = 'arrived' | 'in_progress' | 'completed';

export function NextStepButton({ state, onPress }: { state: NextState; onPress: () => void }) {
  const { t } = useTranslation('driver');
  const [armedState, setArmedState] = useState<NextState | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setArmedState(state), ARMING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [state]);
  return (
    <Button
      size="large"
      label={t(`order.next.${state}`)}
      disabled={armedState !== state}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
