import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { spacing, useTheme } from '@/lib/theme';

import { describeAppointment } from './appointmentText';
import type { Appointment } from './queries';

/** The previous post above the new one, for the body of a list row. */
export function PostChange({ appointment }: { appointment: Appointment }): ReactNode {
  const { t } = useTranslation('appointments');
  const { color, text } = useTheme().accents.people;
  const { previousPost, newPost, note } = describeAppointment(appointment, useFormatter());
  return (
    <>
      {note && <Badge label={note} icon="close-circle-outline" accent="danger" />}
      <Text variant="caption">{previousPost}</Text>
      {newPost && (
        <View style={styles.newPost}>
          <Icon name="return-down-forward" size={14} color={color} />
          <Text
            variant="control"
            color={text}
            accessibilityLabel={`${t('columns.newPost')}: ${newPost}`}
            style={styles.text}
          >
            {newPost}
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  newPost: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  text: { flex: 1 },
});
