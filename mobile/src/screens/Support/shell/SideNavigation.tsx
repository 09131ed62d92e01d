import { useLinkProps } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { signOut } from '@/api/session';
import { PedicabGlyph } from '@/components/artwork/PedicabGlyph';
import { Dialog } from '@/components/Dialog';
import { Text } from '@/components/Text';
import { AccountSettings } from '@/screens/Account/AccountSettings';
import { useCurrentUser } from '@/stores/session';
import { createStyles, spacing } from '@/theme';

import { getFullName } from '../fullName';
import type { ConsolePage } from './consolePage';
import { NavigationItem } from './NavigationItem';
import { useIsCompact } from './useIsCompact';

function PageLink({ page, isCurrent }: { page: ConsolePage; isCurrent: boolean }) {
  const linkProps = useLinkProps<{ Main: { screen: string } }>({
    screen: 'Main',
    params: { screen: page.name },
  });
  return (
    <NavigationItem icon={page.icon} label={page.getLabel()} isCurrent={isCurrent} {...linkProps} />
  );
}

interface SideNavigationProps {
  pages: ConsolePage[];
  currentPageName: string | undefined;
}

export function SideNavigation({ pages, currentPageName }: SideNavigationProps) {
  const { t } = useTranslation(['support', 'common']);
  const styles = useStyles();
  const user = useCurrentUser();
  const isCompact = useIsCompact();
  const [isAccountOpen, setIsAccountOpen] = useState(false);

  return (
    <View role="navigation" style={isCompact ? styles.rail : styles.sidebar}>
      <ScrollView contentContainerStyle={[styles.content, isCompact && styles.railContent]}>
        <View style={[styles.brand, isCompact && styles.railBrand]}>
          {isCompact ? (
            <PedicabGlyph size={36} color="accent" />
          ) : (
            <Text variant="title" color="accent">
              {t('common:appName')}
            </Text>
          )}
        </View>
        {pages.map((page) => (
          <PageLink key={page.name} page={page} isCurrent={page.name === currentPageName} />
        ))}
        <View style={styles.spacer} />
        <NavigationItem
          icon="account-circle-outline"
          label={t('navigation.account')}
          onPress={() => setIsAccountOpen(true)}
        />
        <NavigationItem
          icon="logout"
          label={t('navigation.signOut')}
          onPress={() => void signOut()}
        />
      </ScrollView>
      {isAccountOpen && (
        <Dialog isVisible title={getFullName(user)} onClose={() => setIsAccountOpen(false)}>
          <Text variant="label" color="textSecondary">
            {t(`common:roles.${user.role}`)} · {user.email}
          </Text>
          <AccountSettings />
        </Dialog>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  sidebar: { width: 200, backgroundColor: colors.background },
  rail: { width: 100, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  railContent: { paddingHorizontal: spacing.xs },
  brand: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  railBrand: { alignItems: 'center' },
  spacer: { flex: 1 },
}));
