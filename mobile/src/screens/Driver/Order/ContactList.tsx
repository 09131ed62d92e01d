import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';
import { callPhone } from '@/utils/callPhone';
import { NO_BREAK_SPACE } from '@/utils/locale';
import { formatPhone } from '@/utils/phone';

import type { Contact } from './contacts';

function ContactRow({ contact: { role, name, phone } }: { contact: Contact }) {
  const { t } = useTranslation(['driver', 'common']);
  const isSupport = role === 'support';
  const phoneText = formatPhone(phone).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.details}>
          {!isSupport && (
            <Text variant="label" color="textSecondary">
              {t(`contacts.${role}`)}
            </Text>
          )}
          <Text variant="label">{phoneText}</Text>
        </View>
      </View>
      <IconButton
        icon="phone"
        label={isSupport ? t('common:actions.callSupport') : t('contacts.call', { name })}
        onPress={() => callPhone(phone)}
      />
    </View>
  );
}

export function ContactList({ contacts }: { contacts: Contact[] }) {
  if (contacts.length === 0) return null;
  return (
    <Card style={styles.card}>
      {contacts.map((contact, index) => (
        <Fragment key={contact.role}>
          {index > 0 && <Divider />}
          <ContactRow contact={contact} />
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: spacing.sm, paddingRight: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
