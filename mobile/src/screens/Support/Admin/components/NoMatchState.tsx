import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

export function NoMatchState() {
  const { t } = useTranslation('admin');
  return <EmptyState icon="magnify" title={t('noMatch.title')} message={t('noMatch.message')} />;
}
