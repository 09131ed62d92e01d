import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { createStyles, radius, sizes, spacing } from '@/theme';

const SKELETON_ROW_COUNT = 6;
const SKELETON_CELL_WIDTHS = ['22%', '12%', '14%', '8%'] as const;

export interface Column<Row> {
  title: string;
  /** A string is rendered as text. */
  renderCell: (row: Row) => ReactNode;
  /** Fixed width in pixels; without it, the column takes `flex` shares of the remaining width. */
  width?: number;
  flex?: number;
  align?: 'left' | 'right';
}

interface DataTableProps<Row> {
  /** Accessible name of the table. */
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  getRowKey: (row: Row) => string;
}

function getColumnStyle<Row>({ width, flex = 1, align }: Column<Row>): ViewStyle {
  return {
    ...(width === undefined ? { flex } : { width }),
    alignItems: align === 'right' ? 'flex-end' : 'flex-start',
  };
}

function Cell<Row>({ column, row }: { column: Column<Row>; row: Row }) {
  const content = column.renderCell(row);
  return (
    <View role="cell" style={getColumnStyle(column)}>
      {typeof content === 'string' ? (
        <Text variant="label" align={column.align} isTabular={column.align === 'right'}>
          {content}
        </Text>
      ) : (
        content
      )}
    </View>
  );
}

export function DataTable<Row>({ label, columns, rows, getRowKey }: DataTableProps<Row>) {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label} style={styles.table}>
      <View role="row" style={[styles.row, styles.header]}>
        {columns.map((column) => (
          <View key={column.title} role="columnheader" style={getColumnStyle(column)}>
            <Text variant="caption" weight="semibold" color="textSecondary" align={column.align}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={getRowKey(row)}
          role="row"
          testID={`row-${getRowKey(row)}`}
          style={[styles.row, styles.body]}
        >
          {columns.map((column) => (
            <Cell key={column.title} column={column} row={row} />
          ))}
        </View>
      ))}
    </View>
  );
}

export function DataTableSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.table}>
      <View style={styles.header} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, styles.body, styles.skeletonRow]}>
          {SKELETON_CELL_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} />
          ))}
        </View>
      ))}
    </View>
  );
}

/** A cell's main text above its secondary text. */
export function TwoLineCell({ title, subtitle }: { title: string; subtitle?: string }) {
  const styles = useStyles();
  return (
    <>
      <Text variant="label" weight="semibold" numberOfLines={1} style={styles.line}>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.line}>
          {subtitle}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  table: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  header: { minHeight: sizes.touchTarget, backgroundColor: colors.card },
  body: { minHeight: sizes.driverButton, borderTopWidth: 1, borderTopColor: colors.border },
  skeletonRow: { justifyContent: 'space-between' },
  line: { maxWidth: '100%' },
}));
