import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DiscountTerms, PriceLine } from '@/api/generated';
import { Divider } from '@/components/Divider';
import { Text, type TextProps } from '@/components/Text';
import { spacing } from '@/theme';
import { formatCents } from '@/utils/money';

interface AmountRowProps extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  label: string;
  amountCents: number;
}

export function AmountRow({ label, amountCents, ...textProps }: AmountRowProps) {
  const amount = `${amountCents < 0 ? '−' : ''}${formatCents(Math.abs(amountCents))}`;
  return (
    <View accessible style={styles.row}>
      <Text variant="label" {...textProps} style={styles.label}>
        {label}
      </Text>
      <Text variant="label" isTabular {...textProps}>
        {amount}
      </Text>
    </View>
  );
}

interface PriceLinesProps {
  lines: PriceLine[];
  discount?: DiscountTerms | null;
  /** Adds a total row under the lines. */
  totalCents?: number;
  totalLabel?: string;
}

export function PriceLines({ lines, discount, totalCents, totalLabel }: PriceLinesProps) {
  const { t } = useTranslation('ordering');

  function getLabel({ kind }: PriceLine): string {
    if (kind !== 'discount' || !discount) return t(`price.${kind}`);
    const { code, percentOff } = discount;
    return percentOff
      ? t('price.percentCode', { code, percent: percentOff })
      : t('price.code', { code });
  }

  return (
    <View style={styles.lines}>
      {lines.map((line) => (
        <AmountRow
          key={line.kind}
          label={getLabel(line)}
          amountCents={line.amountCents}
          color={line.kind === 'discount' ? 'accent' : 'textSecondary'}
        />
      ))}
      {totalCents !== undefined && (
        <>
          <Divider style={styles.divider} />
          <AmountRow
            label={totalLabel ?? t('price.total')}
            amountCents={totalCents}
            variant="body"
            weight="semibold"
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  label: { flex: 1 },
  divider: { marginVertical: spacing.sm },
});
