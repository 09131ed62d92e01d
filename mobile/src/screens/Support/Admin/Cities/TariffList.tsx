import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CityTariff, StaffCity } from '@/api/generated';
import { getCityOptions } from '@/api/generated/@tanstack/react-query.gen';
import { IconButton } from '@/components/IconButton';
import { OrderTypeIcon } from '@/components/OrderTypeIcon';
import { QueryState } from '@/components/QueryState';
import { SkeletonList } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { createStyles, sizes, spacing } from '@/theme';
import { formatCents } from '@/utils/money';

import { formatBasisPoints } from '../numberFields';
import { TariffDialog } from './TariffDialog';

function TariffRow({ tariff, onEdit }: { tariff: CityTariff; onEdit: () => void }) {
  const { t } = useTranslation(['admin', 'common']);
  const styles = useStyles();
  const type = t(`common:orderType.${tariff.type}`);
  const kind = tariff.type === 'tour' ? 'tour' : 'metered';
  const amounts = {
    base: formatCents(tariff.baseCents),
    perKm: formatCents(tariff.perKmCents),
    perMin: formatCents(tariff.perMinCents),
    price: formatCents(tariff.tourPer30Cents),
    minimum: formatCents(tariff.minCents),
    bookingFee: formatCents(tariff.bookingFeeCents),
    vat: formatBasisPoints(tariff.vatBasisPoints),
  };
  return (
    <View testID={`tariff-${tariff.type}`} style={styles.row}>
      <View style={styles.icon}>
        <OrderTypeIcon type={tariff.type} size={sizes.icon} color="accent" />
      </View>
      <View style={styles.texts}>
        <Text weight="semibold">{type}</Text>
        <Text variant="label">{t(`tariffs.${kind}Formula`, amounts)}</Text>
        <Text variant="caption" color="textSecondary">
          {t(`tariffs.${kind}Terms`, amounts)}
        </Text>
      </View>
      <IconButton icon="pencil-outline" label={t('tariffs.edit', { type })} onPress={onEdit} />
    </View>
  );
}

export function TariffList({ city }: { city: StaffCity }) {
  const query = useQuery(getCityOptions({ path: { city_id: city.id } }));
  const [editedTariff, setEditedTariff] = useState<CityTariff | null>(null);
  return (
    <View>
      <QueryState query={query} skeleton={<SkeletonList rowCount={5} />}>
        {({ tariffs }) =>
          tariffs.map((tariff) => (
            <TariffRow key={tariff.type} tariff={tariff} onEdit={() => setEditedTariff(tariff)} />
          ))
        }
      </QueryState>
      {editedTariff && (
        <TariffDialog city={city} tariff={editedTariff} onClose={() => setEditedTariff(null)} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  icon: { width: spacing.xxxl, alignItems: 'center' },
  texts: { flex: 1 },
}));
