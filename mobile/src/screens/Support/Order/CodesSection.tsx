import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CodeKind } from '@/api/generated';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { createStyles, radius, spacing } from '@/theme';

import type { OrderSectionProps } from './orderAction';
import { Section } from './Section';
import { getSupportStep } from './supportStep';

export function CodesSection({ order, onAction }: OrderSectionProps) {
  const { t } = useTranslation('support');
  const styles = useStyles();
  const { requiredCode, attentionReason } = order;
  const step = getSupportStep(order);
  if (order.endedAt) return null;

  function renderCode(kind: CodeKind, code: string) {
    const attemptCount = requiredCode?.kind === kind ? requiredCode.remainingAttempts : null;
    return (
      <View style={styles.code}>
        <Text variant="caption" color="textSecondary">
          {t(`codes.${kind}`)}
        </Text>
        <Text variant="title" isTabular>
          {code}
        </Text>
        {attemptCount !== null && (
          <Text variant="caption" color={attemptCount === 0 ? 'danger' : 'textSecondary'}>
            {attemptCount === 0 ? t('codes.locked') : t('codes.attempts', { count: attemptCount })}
          </Text>
        )}
      </View>
    );
  }

  return (
    <Section title={t('codes.title')}>
      <View style={styles.codes}>
        {renderCode('pickup', order.pickupCode)}
        {order.handoverCode !== null && renderCode('handover', order.handoverCode)}
      </View>
      {step && attentionReason !== 'handover_failed' && (
        <Button
          label={t(`step.${step.name}.action`)}
          variant={attentionReason === 'code_locked' ? 'primary' : 'secondary'}
          size="small"
          onPress={() => onAction('makeStep')}
        />
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  codes: { flexDirection: 'row', gap: spacing.sm },
  code: {
    flex: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
}));
