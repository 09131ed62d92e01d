import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message?: string | null }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View role="alert" accessible style={styles.row}>
      <Icon name="alert-circle-outline" size={16} color="danger" />
      <Text variant="caption" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, paddingHorizontal: spacing.xs },
  message: { flex: 1 },
});
