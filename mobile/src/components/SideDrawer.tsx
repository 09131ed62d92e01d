import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { signOut } from '@/api/session';
import { createStyles, durations, radius, spacing } from '@/theme';

import { PedicabGlyph } from './artwork/PedicabGlyph';
import { Divider } from './Divider';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

const MAX_WIDTH = 360;

export interface DrawerItem {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export interface SideDrawerProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  items: DrawerItem[];
  onSignOut?: () => void;
}

function createSlideAnimation(progress: Animated.Value, toValue: number, duration: number) {
  return Animated.timing(progress, { toValue, duration, useNativeDriver: Platform.OS !== 'web' });
}

function OpenDrawer({ onClose, title, subtitle, items, onSignOut = signOut }: SideDrawerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const duration = useReducedMotion() ? 0 : durations.fade;
  const [progress] = useState(() => new Animated.Value(0));
  const translateX = progress.interpolate({ inputRange: [0, 1], outputRange: [-MAX_WIDTH, 0] });

  useEffect(() => createSlideAnimation(progress, 1, duration).start(), [progress, duration]);

  function closeDrawer() {
    createSlideAnimation(progress, 0, duration).start(() => onClose());
  }

  // An item closes the drawer without animation, so that its action starts at once.
  function renderItem({ icon, label, onPress }: DrawerItem) {
    function handlePress() {
      onClose();
      onPress();
    }
    return <ListRow key={label} icon={icon} title={label} trailing={null} onPress={handlePress} />;
  }

  return (
    <ModalLayer label={title} onClose={closeDrawer}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, { opacity: progress }]}>
        <Pressable
          role="button"
          aria-label={t('actions.closeMenu')}
          onPress={closeDrawer}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={closeDrawer}
        style={[styles.panel, { transform: [{ translateX }] }]}
      >
        <SafeAreaView style={styles.fill} edges={['top', 'bottom', 'left']}>
          <ScrollView contentContainerStyle={styles.content}>
            <View style={styles.logo}>
              <PedicabGlyph size={40} color="onAccent" />
            </View>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="label" color="textSecondary">
                {subtitle}
              </Text>
            )}
            <Divider style={styles.divider} />
            <View style={styles.items}>{items.map(renderItem)}</View>
            {renderItem({ icon: 'logout', label: t('actions.signOut'), onPress: onSignOut })}
          </ScrollView>
        </SafeAreaView>
      </Animated.View>
    </ModalLayer>
  );
}

export function SideDrawer(props: SideDrawerProps) {
  return props.isOpen ? <OpenDrawer {...props} /> : null;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    flex: 1,
    width: '80%',
    maxWidth: MAX_WIDTH,
    borderTopRightRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  content: { flexGrow: 1, padding: spacing.xxl, paddingBottom: spacing.md },
  logo: {
    alignSelf: 'flex-start',
    marginBottom: spacing.lg,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.accent,
  },
  divider: { marginTop: spacing.xl, marginBottom: spacing.sm },
  items: { flexGrow: 1 },
}));
