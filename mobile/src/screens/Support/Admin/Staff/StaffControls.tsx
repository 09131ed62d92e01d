import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { MAX_EMAIL_LENGTH } from '@/utils/validation';

import { SearchField } from '../../components/SearchField';
import { StaffDialog } from './StaffDialog';
import type { StaffKind } from './staffQueries';

interface InviteButtonProps {
  kind: StaffKind;
  cityId?: string;
  onInvited: (cityId: string | undefined) => void;
}

export function InviteButton(props: InviteButtonProps) {
  const { t } = useTranslation('admin');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t(props.kind === 'driver' ? 'staff.inviteDriver' : 'staff.inviteOperator')}
        icon="plus"
        size="small"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StaffDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

interface StaffSearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function StaffSearchField(props: StaffSearchFieldProps) {
  return (
    <View style={styles.search}>
      <SearchField maxLength={MAX_EMAIL_LENGTH} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ search: { width: 320 } });
