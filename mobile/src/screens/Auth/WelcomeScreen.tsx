import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  ILLUSTRATION_ASPECT_RATIO,
  PedicabIllustration,
} from '@/components/artwork/PedicabIllustration';
import { Button } from '@/components/Button';
import { FactRow } from '@/components/FactRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { AuthScreenProps } from '@/navigation/types';
import { languageNames } from '@/screens/Account/languages';
import { usePreferencesStore } from '@/stores/preferences';
import { sizes, spacing } from '@/theme';

import { useIsWideLayout } from '@/hooks/useIsWideLayout';

const benefits = [
  { key: 'ecological', icon: 'leaf' },
  { key: 'fast', icon: 'bike-fast' },
  { key: 'economical', icon: 'tag-outline' },
] as const;

/** Below this window height, the tagline is omitted so that the benefits stay visible. */
const COMPACT_MAX_HEIGHT = 700;
/** Height of the header, the name, the benefits and the buttons. */
const COMPACT_CONTENT_HEIGHT = 446;

function Hero() {
  const { t } = useTranslation('auth');
  const { width, height } = useWindowDimensions();
  const illustrationWidth = Math.min(
    Math.min(width, sizes.contentWidth) - 2 * spacing.xl,
    Math.max(height - COMPACT_CONTENT_HEIGHT, 120) * ILLUSTRATION_ASPECT_RATIO,
  );
  return (
    <View style={styles.hero}>
      <PedicabIllustration width={illustrationWidth} />
      {height > COMPACT_MAX_HEIGHT && (
        <Text variant="title" align="center">
          {t('welcome.tagline')}
        </Text>
      )}
    </View>
  );
}

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { language, setLanguage } = usePreferencesStore();
  const isWide = useIsWideLayout();
  const otherLanguage = language === 'fr' ? 'en' : 'fr';

  return (
    <Screen
      testID="welcome-screen"
      title={t(isWide ? 'welcome.title' : 'common:appName')}
      onBack={null}
      headerRight={
        <Button
          label={languageNames[otherLanguage]}
          icon="translate"
          variant="secondary"
          size="small"
          onPress={() => setLanguage(otherLanguage)}
        />
      }
      footer={
        <>
          <Button label={t('welcome.signUp')} onPress={() => navigation.navigate('SignUp')} />
          <Button
            label={t('welcome.signIn')}
            variant="secondary"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View style={styles.content}>
        {!isWide && <Hero />}
        <View style={styles.benefits}>
          {benefits.map(({ key, icon }) => (
            <FactRow
              key={key}
              icon={icon}
              title={t(`welcome.${key}Title`)}
              text={t(`welcome.${key}Text`)}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.md },
  hero: { alignItems: 'center', gap: spacing.xl },
  benefits: { gap: spacing.md },
});
