import { useMutation } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errors';
import { previewCityZone, type StaffCity } from '@/api/generated';
import { zZoneFile } from '@/api/generated/zod.gen';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';

import { ZonePreviewDialog } from './ZonePreviewDialog';

/** The API limits characters; a UTF-8 file never has more characters than bytes. */
const MAX_FILE_BYTES = zZoneFile.shape.content.maxLength ?? Infinity;

class FileTooLargeError extends Error {}

export function ZoneImport({ city }: { city: StaffCity }) {
  const { t } = useTranslation('admin');
  const previewMutation = useMutation({
    mutationFn: async (file: File) => {
      if (file.size > MAX_FILE_BYTES) {
        throw new FileTooLargeError(`file.size ${file.size} exceeds ${MAX_FILE_BYTES} bytes`);
      }
      const content = await file.text();
      const { data } = await previewCityZone({ path: { city_id: city.id }, body: { content } });
      return { fileName: file.name, content, preview: data };
    },
  });
  const { data: upload, error, variables: file } = previewMutation;

  async function chooseFile() {
    // No type filter: most systems register no MIME type for the .geojson extension.
    const { assets } = await getDocumentAsync({ base64: false });
    const chosenFile = assets?.[0]?.file;
    if (chosenFile) previewMutation.mutate(chosenFile);
  }

  return (
    <>
      <Button
        label={t('zone.choose')}
        icon="tray-arrow-up"
        variant="secondary"
        size="small"
        isLoading={previewMutation.isPending}
        onPress={chooseFile}
      />
      {error ? (
        <Notice
          tone="danger"
          title={t('zone.refused', { fileName: file?.name })}
          message={
            error instanceof FileTooLargeError
              ? t('zone.fileTooLarge', { size: MAX_FILE_BYTES / 1000 })
              : getErrorMessage(error)
          }
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('zone.hint')}
        </Text>
      )}
      {upload && <ZonePreviewDialog city={city} {...upload} onClose={previewMutation.reset} />}
    </>
  );
}
