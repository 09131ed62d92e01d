import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { StaffCity } from '@/api/generated';
import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';
import { createStyles, sizes, spacing } from '@/theme';
import { matchesSearch } from '@/utils/searchText';

import { HoverTouchable } from '../../components/HoverTouchable';
import { SearchField } from '../../components/SearchField';
import { NoMatchState } from '../components/NoMatchState';

const SELECTED_ROW_OFFSET = 4 * sizes.iconButton;

interface CityListProps {
  cities: StaffCity[];
  selectedCityId: string;
  onSelect: (cityId: string) => void;
}

export function CityList({ cities, selectedCityId, onSelect }: CityListProps) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const [search, setSearch] = useState('');
  const scrollViewRef = useRef<ScrollView>(null);
  const matches = cities.filter(({ name }) => matchesSearch(name, search));
  const [firstMatch] = matches;

  function scrollToRow(rowY: number) {
    scrollViewRef.current?.scrollTo({ y: rowY - SELECTED_ROW_OFFSET, animated: false });
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="title">
          {t('pages.cities')}
        </Text>
        <SearchField
          label={t('cities.search')}
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => firstMatch && onSelect(firstMatch.id)}
        />
      </View>
      <ScrollView ref={scrollViewRef}>
        {!firstMatch && <NoMatchState />}
        {matches.map(({ id, name, active }) => {
          const isSelected = id === selectedCityId;
          return (
            <HoverTouchable
              key={id}
              aria-current={isSelected}
              hoverStyle={styles.hoveredRow}
              style={[styles.row, isSelected && styles.selectedRow]}
              onLayout={({ nativeEvent }) => isSelected && scrollToRow(nativeEvent.layout.y)}
              onPress={() => onSelect(id)}
            >
              <Text
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'accent' : 'text'}
                numberOfLines={1}
                style={styles.name}
              >
                {name}
              </Text>
              {!active && <Badge label={t('cities.paused')} tone="warning" />}
            </HoverTouchable>
          );
        })}
      </ScrollView>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.iconButton,
    paddingHorizontal: spacing.xl,
    borderBottomWidth: 1,
    borderColor: colors.border,
    // The list clips a focus ring drawn outside the row.
    outlineOffset: -2,
  },
  hoveredRow: { backgroundColor: colors.card },
  selectedRow: { backgroundColor: colors.accentSurface },
  name: { flex: 1 },
}));
