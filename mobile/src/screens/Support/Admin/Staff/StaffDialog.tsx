import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { getErrorMessage } from '@/api/errors';
import { inviteStaffMember, type StaffMember, updateStaffMember } from '@/api/generated';
import { listStaffCitiesOptions } from '@/api/generated/@tanstack/react-query.gen';
import { FormPhoneField, FormTextField } from '@/components/FormField';
import { showToast } from '@/components/Toast';
import { useSubmit } from '@/hooks/useSubmit';
import { emailInputProps } from '@/screens/Account/inputProps';
import { languageNames } from '@/screens/Account/languages';

import { ActionDialog } from '../../components/ActionDialog';
import { getFullName } from '../../fullName';
import { FieldRow } from '../components/FieldRow';
import { FormSelectField } from '../components/formFields';
import { StaffAccess } from './StaffAccess';
import { refreshStaffQueries, type StaffKind } from './staffQueries';
import { getStaffFormValues, type StaffFormValues, staffSchema } from './staffSchema';

const DIALOG_WIDTH = 580;
const OPERATOR_ROLES = ['support', 'admin'] as const;

const languageOptions = Object.entries(languageNames).map(([value, label]) => ({ value, label }));

interface StaffDialogProps {
  kind: StaffKind;
  /** The account to edit; without it, the dialog sends an invitation. */
  member?: StaffMember;
  /** The city that an invitation starts with. */
  cityId?: string;
  /** Receives the city of an invited driver. */
  onInvited?: (cityId: string | undefined) => void;
  onClose: () => void;
}

export function StaffDialog({
  kind,
  member: initialMember,
  cityId,
  onInvited,
  onClose,
}: StaffDialogProps) {
  const { t } = useTranslation(['admin', 'common']);
  const [member, setMember] = useState(initialMember);
  const { data: cities = [], error: citiesError } = useQuery({
    ...listStaffCitiesOptions(),
    enabled: kind === 'driver',
  });
  const form = useForm<StaffFormValues, unknown, z.output<typeof staffSchema>>({
    resolver: zodResolver(staffSchema),
    defaultValues: getStaffFormValues(kind, initialMember, cityId),
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const submission = useSubmit(form, async (body) => {
    if (member) await updateStaffMember({ path: { id: member.id }, body });
    else await inviteStaffMember({ body });
    await refreshStaffQueries();
    showToast(
      member?.email === body.email
        ? t('staff.saved', { name: getFullName(body) })
        : t('staff.invitationSent', { email: body.email }),
    );
    onInvited?.(body.role === 'driver' ? body.cityId : undefined);
    onClose();
  });
  // Autofill would offer the administrator's own details.
  const fieldProps = { control, autoComplete: 'off', onSubmitEditing: submission.submit } as const;
  const invitationTitle = t(kind === 'driver' ? 'staff.inviteDriver' : 'staff.inviteOperator');

  return (
    <ActionDialog
      title={member ? getFullName(member) : invitationTitle}
      submitLabel={t(member ? 'common:actions.save' : 'staff.sendInvitation')}
      width={DIALOG_WIDTH}
      submission={submission}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      {member && <StaffAccess member={member} onChange={setMember} />}
      <FieldRow>
        <FormTextField
          {...fieldProps}
          name="firstName"
          label={t('staff.firstName')}
          autoFocus={!member}
        />
        <FormTextField {...fieldProps} name="lastName" label={t('staff.lastName')} />
      </FieldRow>
      <FormTextField
        {...emailInputProps}
        {...fieldProps}
        name="email"
        label={t('staff.email')}
        hint={t(member ? 'staff.emailChangeHint' : 'staff.invitationHint')}
      />
      {role === 'driver' ? (
        <FieldRow>
          <FormPhoneField {...fieldProps} name="phone" label={t('staff.phone')} />
          <FormTextField
            {...fieldProps}
            name="vehicleLabel"
            label={t('staff.vehicle')}
            hint={t('staff.vehicleHint')}
          />
        </FieldRow>
      ) : (
        <FormPhoneField {...fieldProps} name="phone" label={t('staff.phone')} />
      )}
      <FieldRow>
        {role === 'driver' ? (
          <FormSelectField
            control={control}
            name="cityId"
            label={t('city')}
            hint={citiesError ? getErrorMessage(citiesError) : undefined}
            options={[
              { value: '', label: t('common:dateTime.placeholder') },
              ...cities.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        ) : (
          <FormSelectField
            control={control}
            name="role"
            label={t('staff.role')}
            hint={t(`staff.roleDescriptions.${role}`)}
            options={OPERATOR_ROLES.map((value) => ({ value, label: t(`common:roles.${value}`) }))}
          />
        )}
        <FormSelectField
          control={control}
          name="language"
          label={t('staff.language')}
          options={languageOptions}
        />
      </FieldRow>
    </ActionDialog>
  );
}
