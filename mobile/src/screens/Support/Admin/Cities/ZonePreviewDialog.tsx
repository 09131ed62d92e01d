import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { replaceCityZone, type StaffCity, type ZonePreview } from '@/api/generated';
import { MapView, ZonePolygon } from '@/components/map';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import type { Zone } from '@/location/geometry';
import { radius, spacing } from '@/theme';
import { formatNumber } from '@/utils/locale';

import { ActionDialog } from '../../components/ActionDialog';
import { FieldRow } from '../components/FieldRow';
import { refreshCityQueries } from './cityCache';
import { getZoneMapProps } from './zoneMap';

const DIALOG_WIDTH = 880;

interface ZonePreviewDialogProps {
  city: StaffCity;
  fileName: string;
  content: string;
  preview: ZonePreview;
  onClose: () => void;
}

export function ZonePreviewDialog({
  city,
  fileName,
  content,
  preview,
  onClose,
}: ZonePreviewDialogProps) {
  const { t } = useTranslation('admin');
  const mutation = useMutation({
    mutationFn: () => replaceCityZone({ path: { city_id: city.id }, body: { content } }),
    onSuccess: async () => {
      onClose();
      await refreshCityQueries(city.id);
      showToast(t('zone.replaced', { city: city.name }));
    },
  });
  // Both maps share one camera, so that the zones are compared at the same scale.
  const mapProps = getZoneMapProps([city.zone, preview.zone]);

  function renderZone(label: string, zone: Zone, areaKm2: number) {
    return (
      <>
        <View style={styles.caption}>
          <Text weight="semibold">{label}</Text>
          <Text color="textSecondary">
            {t('zone.area', { area: formatNumber(areaKm2, { maximumFractionDigits: 1 }) })}
          </Text>
        </View>
        <View style={styles.map}>
          <MapView {...mapProps} accessibilityLabel={label}>
            <ZonePolygon zone={zone} />
          </MapView>
        </View>
      </>
    );
  }

  return (
    <ActionDialog
      title={t('zone.previewTitle', { city: city.name })}
      width={DIALOG_WIDTH}
      submitLabel={t('zone.replace')}
      submission={{
        submit: () => mutation.mutate(),
        isSubmitting: mutation.isPending,
        errorMessage: mutation.error ? getErrorMessage(mutation.error) : undefined,
      }}
      isDirty={false}
      onClose={onClose}
    >
      <FieldRow>
        {renderZone(t('zone.current'), city.zone, preview.currentAreaKm2)}
        {renderZone(t('zone.next'), preview.zone, preview.areaKm2)}
      </FieldRow>
      {!preview.containsCenter && (
        <Notice tone="warning" message={t('zone.centerOutside', { city: city.name })} />
      )}
      <Notice
        icon="file-check-outline"
        title={t('zone.previewFile', { fileName, vertexCount: formatNumber(preview.vertexCount) })}
        message={t('zone.previewNotice')}
      />
    </ActionDialog>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.sm },
  map: { height: 340, borderRadius: radius.input, overflow: 'hidden' },
});
