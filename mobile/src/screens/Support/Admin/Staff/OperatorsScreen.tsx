import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageLayout } from '../../components/PageLayout';
import { InviteButton, StaffSearchField } from './StaffControls';
import { StaffTable } from './StaffTable';

export function OperatorsScreen() {
  const { t } = useTranslation('admin');
  const [search, setSearch] = useState('');
  return (
    <PageLayout
      title={t('pages.operators')}
      subtitle={t('staff.operatorsSubtitle')}
      actions={<InviteButton kind="operator" onInvited={() => setSearch('')} />}
      toolbar={
        <StaffSearchField label={t('staff.search')} value={search} onChangeText={setSearch} />
      }
    >
      <StaffTable kind="operator" search={search} />
    </PageLayout>
  );
}
