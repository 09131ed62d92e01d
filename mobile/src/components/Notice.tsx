import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { radius, sizes, spacing, useTheme } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, toneColors } from './tones';

const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  accent: 'information-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, tone = 'neutral', icon, action }: NoticeProps) {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  useAnnouncement(isAlert ? message : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <View style={styles.row} accessible role={isAlert ? 'alert' : undefined}>
        <Icon name={icon ?? toneIcons[tone]} size={sizes.smallIcon} color={foreground} />
        <View style={styles.texts}>
          {title !== undefined && (
            <Text variant="label" weight="semibold" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="label" color={foreground}>
            {message}
          </Text>
        </View>
      </View>
      {action && (
        <Button label={action.label} variant="surface" size="small" onPress={action.onPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, gap: spacing.md, borderRadius: radius.input },
  row: { flexDirection: 'row', gap: spacing.sm },
  texts: { flex: 1 },
});
