import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { translateFieldError } from '@/api/errors';
import { DateTimeField } from '@/components/DateTimeField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useServerTime } from '@/hooks/useServerTime';
import { formatRelativeDateTime } from '@/utils/dates';

import { MAX_LEAD_TIME_MS, MIN_LEAD_TIME_MS, type TripControl } from './tripSchema';

const DEFAULT_LEAD_TIME_MS = 30 * 60_000;
const DEFAULT_TIME_STEP_MS = 5 * 60_000;
const CLOCK_INTERVAL_MS = 30_000;

function getDefaultScheduledAt(now: number): string {
  const stepCount = Math.ceil((now + DEFAULT_LEAD_TIME_MS) / DEFAULT_TIME_STEP_MS);
  return new Date(stepCount * DEFAULT_TIME_STEP_MS).toISOString();
}

export function ScheduleField({ control, disabled }: { control: TripControl; disabled?: boolean }) {
  const { t } = useTranslation('ordering');
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const {
    field: { value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name: 'scheduledAt' });

  function setScheduledAt(scheduledAt: string | null) {
    onChange(scheduledAt);
    // Marks the field as touched, so that it is validated at once.
    onBlur();
  }

  return (
    <>
      <SegmentedControl
        label={t('schedule.label')}
        options={[
          { value: 'now', label: t('schedule.now') },
          { value: 'later', label: value ? formatRelativeDateTime(value) : t('schedule.later') },
        ]}
        value={value ? 'later' : 'now'}
        disabled={disabled}
        onChange={(choice) =>
          setScheduledAt(choice === 'now' ? null : (value ?? getDefaultScheduledAt(now)))
        }
      />
      {value !== null && !disabled && (
        <DateTimeField
          label={t('schedule.dateTime')}
          hint={t('schedule.hint')}
          value={new Date(value)}
          minimumDate={new Date(now + MIN_LEAD_TIME_MS)}
          maximumDate={new Date(now + MAX_LEAD_TIME_MS)}
          error={error && translateFieldError(error.message)}
          onChange={(date) => setScheduledAt(date.toISOString())}
        />
      )}
    </>
  );
}
