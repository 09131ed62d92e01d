import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode, getErrorMessage } from '@/api/errors';
import type { Quote } from '@/api/generated';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useCustomerNavigation } from '@/navigation/types';
import { useIsOffline } from '@/stores/connectivity';
import { useCurrentUser } from '@/stores/session';
import { sizes, spacing } from '@/theme';
import { formatCard } from '@/utils/card';
import { formatCountdown } from '@/utils/format';
import { formatCents } from '@/utils/money';

import { PreviousOrderNotice } from './PreviousOrderNotice';
import type { Checkout } from './useCheckout';

/** Caps the countdown, since the estimate of the server's clock can lag by two seconds. */
const QUOTE_VALIDITY_S = 600;

interface QuoteFooterProps {
  quote: Quote;
  checkout: Checkout;
}

function PriceGuarantee({ quote, checkout }: QuoteFooterProps) {
  const { t } = useTranslation('ordering');
  const countdown = formatCountdown(Math.min(useCountdown(quote.expiresAt), QUOTE_VALIDITY_S));
  return (
    <Text variant="label" color="textSecondary" isTabular>
      {checkout.isUpdating ? t('quote.updating') : t('quote.guarantee', { countdown })}
    </Text>
  );
}

function CheckoutNotice({ checkout, isDeclined }: { checkout: Checkout; isDeclined: boolean }) {
  const { t } = useTranslation('ordering');
  const { confirmationError, hasUnknownOutcome, isRenewed, isUpdating } = checkout;
  if (isDeclined) {
    return <Notice tone="danger" title={t('quote.updateCard')} message={t('quote.declined')} />;
  }
  if (hasUnknownOutcome) return <Notice tone="warning" message={t('quote.unknownOutcome')} />;
  if (confirmationError) {
    return <Notice tone="danger" message={getErrorMessage(confirmationError)} />;
  }
  if (!isRenewed || isUpdating) return null;
  return <Notice tone="warning" icon="refresh" message={t('quote.renewed')} />;
}

export function QuoteFooter({ quote, checkout }: QuoteFooterProps) {
  const { t } = useTranslation('ordering');
  const navigation = useCustomerNavigation();
  const { card } = useCurrentUser();
  const isOffline = useIsOffline();
  const errorCode = getErrorCode(checkout.confirmationError);
  const isDeclined = errorCode === 'card_declined';
  const needsCard = !card || isDeclined || errorCode === 'card_required';

  function openCardScreen() {
    checkout.clearConfirmationError();
    navigation.navigate('Card');
  }

  return (
    <>
      <PreviousOrderNotice quoteId={quote.id} />
      <CheckoutNotice checkout={checkout} isDeclined={isDeclined} />
      <Divider />
      <View style={styles.row}>
        <View style={styles.card}>
          <Icon name="credit-card-outline" size={sizes.smallIcon} color="textSecondary" />
          <Text variant="label" color="textSecondary">
            {card ? formatCard(card) : t('quote.noCard')}
          </Text>
        </View>
        <PriceGuarantee quote={quote} checkout={checkout} />
      </View>
      {needsCard ? (
        <Button label={t(card ? 'quote.changeCard' : 'quote.addCard')} onPress={openCardScreen} />
      ) : (
        <Button
          label={t('quote.confirm', { amount: formatCents(quote.totalCents) })}
          disabled={isOffline || checkout.isUpdating}
          isLoading={checkout.isConfirming}
          onPress={() => checkout.confirmQuote(quote)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
  },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
