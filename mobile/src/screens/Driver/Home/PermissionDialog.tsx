import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { FactRow } from '@/components/FactRow';

const FACTS = [
  { name: 'location', icon: 'map-marker-radius-outline' },
  { name: 'notifications', icon: 'bell-ring-outline' },
  { name: 'privacy', icon: 'shield-check-outline' },
] as const;

interface PermissionDialogProps {
  isVisible: boolean;
  onContinue: () => void;
  onClose: () => void;
}

export function PermissionDialog({ isVisible, onContinue, onClose }: PermissionDialogProps) {
  const { t } = useTranslation(['driver', 'common']);
  return (
    <Dialog
      isVisible={isVisible}
      title={t('permissions.title')}
      onClose={onClose}
      footer={<Button size="large" label={t('common:actions.continue')} onPress={onContinue} />}
    >
      {FACTS.map(({ name, icon }) => (
        <FactRow
          key={name}
          icon={icon}
          title={t(`permissions.${name}.title`)}
          text={t(`permissions.${name}.text`)}
        />
      ))}
    </Dialog>
  );
}
