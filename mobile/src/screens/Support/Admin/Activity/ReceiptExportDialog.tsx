import { zodResolver } from '@hookform/resolvers/zod';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { downloadAndShareFile } from '@/api/shareFile';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { useSubmit } from '@/hooks/useSubmit';
import { i18n } from '@/i18n';
import { spacing } from '@/theme';
import { formatParisDate, toParisDate } from '@/utils/dates';
import { getServerTime } from '@/utils/serverClock';

import { ActionDialog } from '../../components/ActionDialog';
import { FieldRow } from '../components/FieldRow';
import { FormDateField } from '../components/formFields';

const PRESETS = ['previousMonth', 'currentMonth'] as const;

function formatIsoDay(date: Date): string {
  return formatParisDate(date, 'yyyy-MM-dd');
}

const daySchema = z.date().transform(formatIsoDay);

const rangeSchema = z
  .object({ from: daySchema, to: daySchema })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: () => i18n.t('admin:validation.endBeforeStart'),
  });

function getPresetRange(preset: (typeof PRESETS)[number]): { from: Date; to: Date } {
  const today = toParisDate(getServerTime());
  if (preset === 'currentMonth') return { from: startOfMonth(today), to: today };
  const dayInPreviousMonth = subMonths(today, 1);
  return { from: startOfMonth(dayInPreviousMonth), to: endOfMonth(dayInPreviousMonth) };
}

export function ReceiptExportDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('admin');
  const form = useForm({
    resolver: zodResolver(rangeSchema),
    defaultValues: getPresetRange('currentMonth'),
  });
  const { control } = form;
  const selectedDays = useWatch({ control, name: ['from', 'to'] }).map(formatIsoDay);
  const submission = useSubmit(form, async ({ from, to }) => {
    await downloadAndShareFile({
      path: `/admin/receipts/export?from=${from}&to=${to}`,
      fileName: t('receipts.fileName', { from, to }),
      mimeType: 'text/csv',
    });
    onClose();
  });

  return (
    <ActionDialog
      title={t('receipts.export')}
      submitLabel={t('receipts.download')}
      submission={submission}
      isDirty={false}
      onClose={onClose}
    >
      <Text color="textSecondary">{t('receipts.description')}</Text>
      <View style={styles.presets}>
        {PRESETS.map((preset) => {
          const range = getPresetRange(preset);
          const presetDays = [range.from, range.to].map(formatIsoDay);
          return (
            <Chip
              key={preset}
              label={t(`receipts.${preset}`)}
              isSelected={presetDays.join() === selectedDays.join()}
              onPress={() => form.reset(range)}
            />
          );
        })}
      </View>
      <FieldRow>
        <FormDateField control={control} name="from" mode="date" label={t('receipts.from')} />
        <FormDateField control={control} name="to" mode="date" label={t('receipts.to')} />
      </FieldRow>
    </ActionDialog>
  );
}

const styles = StyleSheet.create({ presets: { flexDirection: 'row', gap: spacing.sm } });
