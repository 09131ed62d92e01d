import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { updateProfileMutation } from '@/api/generated/@tanstack/react-query.gen';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showToast } from '@/components/Toast';
import { type Language, usePreferencesStore } from '@/stores/preferences';
import { spacing } from '@/theme';

import { ChangePasswordDialog } from './ChangePasswordDialog';
import { languageNames } from './languages';

const LANGUAGES = ['fr', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

/** The settings that every role has: password, language and theme. */
export function AccountSettings() {
  const { t } = useTranslation('profile');
  const { language, theme, setLanguage, setTheme } = usePreferencesStore();
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  // The server writes emails and receipts in the account's language.
  const profileUpdate = useMutation({
    ...updateProfileMutation(),
    scope: { id: 'language' },
    onError: () => showToast(t('settings.languageNotSaved'), 'error'),
  });

  function changeLanguage(newLanguage: Language) {
    setLanguage(newLanguage);
    profileUpdate.mutate({ body: { language: newLanguage } });
  }

  return (
    <View style={styles.settings}>
      <ListRow
        icon="lock-outline"
        title={t('password.title')}
        onPress={() => setIsChangingPassword(true)}
      />
      <SectionTitle>{t('settings.language')}</SectionTitle>
      <SegmentedControl
        label={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: languageNames[value] }))}
        value={language}
        onChange={changeLanguage}
      />
      <SectionTitle>{t('settings.theme')}</SectionTitle>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={theme}
        onChange={setTheme}
      />
      {isChangingPassword && <ChangePasswordDialog onClose={() => setIsChangingPassword(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ settings: { gap: spacing.sm } });
