import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  reinstateStaffMember,
  resendStaffInvitation,
  type StaffMember,
  suspendStaffMember,
} from '@/api/generated';
import { Button } from '@/components/Button';
import { confirmAction } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useCurrentUser } from '@/stores/session';
import { createStyles, radius, spacing } from '@/theme';

import { getFullName } from '../../fullName';
import { getStaffErrorMessage, refreshStaffQueries } from './staffQueries';
import { StaffStatusBadge } from './StaffStatusBadge';

const accessRequests = {
  resend: resendStaffInvitation,
  suspend: suspendStaffMember,
  reinstate: reinstateStaffMember,
};

type AccessAction = keyof typeof accessRequests;

interface StaffAccessProps {
  member: StaffMember;
  onChange: (member: StaffMember) => void;
}

/** The account's status and the actions that change it; each takes effect without saving. */
export function StaffAccess({ member, onChange }: StaffAccessProps) {
  const { t } = useTranslation('admin');
  const styles = useStyles();
  const isOwnAccount = useCurrentUser().id === member.id;
  const mutation = useMutation({
    mutationFn: (action: AccessAction) => accessRequests[action]({ path: { id: member.id } }),
    onSuccess: ({ data }) => onChange(data),
    onSettled: refreshStaffQueries,
  });

  async function confirmSuspension() {
    const isConfirmed = await confirmAction({
      title: t('staff.suspendTitle', { name: getFullName(member) }),
      message: t('staff.suspendMessage'),
      confirmLabel: t('staff.suspend'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate('suspend');
  }

  function renderButton(action: AccessAction, onPress = () => mutation.mutate(action)) {
    return (
      <Button
        label={t(`staff.${action}`)}
        variant={action === 'suspend' ? 'danger' : 'tonal'}
        size="small"
        isLoading={mutation.isPending && mutation.variables === action}
        onPress={onPress}
      />
    );
  }

  return (
    <>
      <View style={styles.panel}>
        <View style={styles.status}>
          <StaffStatusBadge status={member.status} />
          <Text variant="caption" color="textSecondary">
            {t(`staff.statusDescriptions.${member.status}`)}
          </Text>
        </View>
        {member.status === 'invited' && renderButton('resend')}
        {member.status === 'suspended'
          ? renderButton('reinstate')
          : !isOwnAccount && renderButton('suspend', confirmSuspension)}
      </View>
      {mutation.isError && <Notice tone="danger" message={getStaffErrorMessage(mutation.error)} />}
      {mutation.isSuccess && mutation.variables === 'resend' && (
        <Notice
          tone="accent"
          icon="email-check-outline"
          message={t('staff.invitationSent', { email: member.email })}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
  },
  status: { flex: 1, gap: spacing.xs },
}));
