import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PedicabGlyph } from '@/components/artwork/PedicabGlyph';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { User } from '@/stores/session';
import { createStyles, radius, spacing } from '@/theme';
import { formatCard, formatCardBrand } from '@/utils/card';

/** ISO/IEC 7810 ID-1. */
const CARD_ASPECT_RATIO = 85.6 / 53.98;

export function CardPreview({ card }: { card: User['card'] }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const color = card ? 'onAccent' : 'accent';
  return (
    <View
      accessible
      role="img"
      aria-label={card ? formatCard(card) : t('card.none')}
      style={[styles.card, card && styles.savedCard]}
    >
      <View style={styles.row}>
        <PedicabGlyph size={44} color={color} />
        <Icon name="contactless-payment" size={28} color={color} />
      </View>
      <View>
        <Text variant="title" color={color} maxFontSizeMultiplier={1.2}>
          {`•••• •••• ${card?.last4 ?? '••••'}`}
        </Text>
        <Text variant="label" weight="medium" color={color} maxFontSizeMultiplier={1.2}>
          {card ? formatCardBrand(card.brand) : t('card.none')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    width: '100%',
    aspectRatio: CARD_ASPECT_RATIO,
    justifyContent: 'space-between',
    padding: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.accentSurface,
  },
  savedCard: { backgroundColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
