import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';

import { signOut } from '@/api/session';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useConfig } from '@/hooks/useConfig';

/** What an operator or an admin sees after signing in on a phone. */
export function WebConsoleScreen() {
  const { t } = useTranslation(['profile', 'common']);
  const consoleUrl = useConfig()?.webUrl;
  return (
    <Screen
      footer={
        <>
          {consoleUrl !== undefined && (
            <Button
              label={t('webConsole.share')}
              icon="share-variant-outline"
              onPress={() => Share.share({ message: consoleUrl })}
            />
          )}
          <Button label={t('common:actions.signOut')} variant="secondary" onPress={signOut} />
        </>
      }
    >
      <EmptyState title={t('webConsole.title')} message={t('webConsole.message')} />
      {consoleUrl !== undefined && (
        <Card>
          <Text selectable weight="medium" align="center">
            {consoleUrl}
          </Text>
        </Card>
      )}
    </Screen>
  );
}
