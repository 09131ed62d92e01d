import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Quote, QuoteRequest } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { describeTrip } from '@/components/order/describeTrip';
import { PriceLines } from '@/components/order/PriceLines';
import { SheetHeading } from '@/components/order/SheetHeading';
import { RouteCard } from '@/components/RouteCard';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sizes, spacing } from '@/theme';
import { formatRelativeDateTime } from '@/utils/dates';
import { formatCents } from '@/utils/money';

import { DiscountCodeDialog } from './DiscountCodeDialog';

function QuoteTotal({ quote }: { quote: Quote }) {
  const { t } = useTranslation('ordering');
  const amount = formatCents(quote.totalCents);
  const subtotal = formatCents(quote.quoteCents);
  const isDiscounted = quote.discountCents > 0;
  return (
    <View
      accessible
      role="status"
      aria-label={t(isDiscounted ? 'quote.discountedTotal' : 'quote.total', { amount, subtotal })}
      testID="quote-total"
      style={styles.total}
    >
      <Text variant="display">{amount}</Text>
      {isDiscounted && (
        <Text variant="caption" color="textSecondary" style={styles.subtotal}>
          {subtotal}
        </Text>
      )}
    </View>
  );
}

interface QuoteSummaryProps {
  request: QuoteRequest;
  quote: Quote;
  isUpdating: boolean;
  /** Prevents the changes that would replace `quote`. */
  isLocked: boolean;
  showsPriceLines: boolean;
  onEdit: () => void;
}

export function QuoteSummary({
  request,
  quote,
  isUpdating,
  isLocked,
  showsPriceLines,
  onEdit,
}: QuoteSummaryProps) {
  const { t } = useTranslation(['ordering', 'common', 'errors']);
  const [isCodeDialogOpen, setIsCodeDialogOpen] = useState(false);
  const refusal = isUpdating ? null : quote.discountRefusal;
  const editOrder = isLocked ? undefined : onEdit;

  return (
    <>
      <SheetHeading
        title={
          request.childName
            ? t('quote.childTitle', { childName: request.childName })
            : t(`common:orderType.${request.type}`)
        }
        subtitle={describeTrip({ ...request, ...quote })}
        trailing={<QuoteTotal quote={quote} />}
      />
      {request.scheduledAt ? (
        <Notice
          tone="accent"
          icon="calendar-clock-outline"
          message={formatRelativeDateTime(request.scheduledAt)}
        />
      ) : null}
      {refusal && (
        <Notice
          tone="warning"
          title={t('quote.refusedCode', { code: request.discountCode?.toUpperCase() })}
          message={t(`errors:codes.${refusal}`)}
        />
      )}
      <RouteCard
        pickup={request.pickup.address}
        dropoff={request.dropoff?.address}
        onPressPickup={editOrder}
        onPressDropoff={editOrder}
      />
      {(showsPriceLines || !quote.discount) && (
        <View style={styles.price}>
          {showsPriceLines && <PriceLines lines={quote.lines} discount={quote.discount} />}
          {!quote.discount && (
            <Touchable
              disabled={isLocked}
              onPress={() => setIsCodeDialogOpen(true)}
              style={[styles.codeButton, !showsPriceLines && styles.firstButton]}
            >
              <Icon name="ticket-percent-outline" size={sizes.smallIcon} color="accent" />
              <Text variant="label" weight="semibold" color="accent">
                {t(refusal ? 'quote.changeCode' : 'quote.addCode')}
              </Text>
            </Touchable>
          )}
        </View>
      )}
      {isCodeDialogOpen && <DiscountCodeDialog onClose={() => setIsCodeDialogOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'flex-end' },
  subtotal: { textDecorationLine: 'line-through' },
  price: { paddingHorizontal: spacing.xs },
  codeButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
  },
  firstButton: { marginTop: -spacing.sm },
});
