import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { Button } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import type { CustomerScreenProps } from '@/navigation/types';
import { useIsOffline } from '@/stores/connectivity';
import { useCurrentUser } from '@/stores/session';
import { spacing } from '@/theme';
import { triggerHaptic } from '@/utils/haptics';

import { CardPreview } from './CardPreview';
import { useCardSetup } from './useCardSetup';

export function CardScreen({ navigation }: CustomerScreenProps<'Card'>) {
  const { t } = useTranslation(['profile', 'common']);
  const { card } = useCurrentUser();
  const isOffline = useIsOffline();
  const cardSetup = useCardSetup();

  function openCardPage() {
    cardSetup.mutate(undefined, {
      onSuccess: (savedCard) => {
        if (!savedCard) return;
        triggerHaptic('success');
        showToast(t('card.saved'));
        navigation.goBack();
      },
    });
  }

  return (
    <Screen
      testID="card-screen"
      title={t('card.title')}
      footer={
        <>
          {cardSetup.isError && (
            <Notice
              tone="danger"
              title={t('card.notSaved')}
              message={getErrorMessage(cardSetup.error)}
            />
          )}
          <Button
            label={t(card ? 'card.replace' : 'card.add')}
            icon="lock-outline"
            disabled={isOffline}
            isLoading={cardSetup.isPending}
            onPress={openCardPage}
          />
          {!card && (
            <Button
              label={t('common:actions.later')}
              variant="text"
              size="small"
              onPress={() => navigation.goBack()}
            />
          )}
        </>
      }
    >
      <CardPreview card={card} />
      <Text variant="title" style={styles.heading}>
        {t(card ? 'card.savedHeading' : 'card.addHeading')}
      </Text>
      <FactRow icon="flash-outline" text={t('card.automatic')} />
      <FactRow icon="shield-lock-outline" text={t('card.secure')} />
      <FactRow icon="eye-off-outline" text={t('card.confidential')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.md } });
