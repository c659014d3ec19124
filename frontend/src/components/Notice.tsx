import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type AccentName, radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  icon?: IconName;
}

/** A tinted banner, such as "Offline results". */
export function Notice({
  message,
  icon = 'information-circle-outline',
  accent = 'favourites',
}: NoticeProps & { accent?: AccentName }): ReactNode {
  const { tint, text } = useTheme().accents[accent];
  return (
    <View style={[styles.row, styles.banner, { backgroundColor: tint }]}>
      <Icon name={icon} size={17} color={text} />
      <Text variant="control" color={text} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

/** Small print inside a card: a source or a caveat. With `onPress` it opens an external page. */
export function FootnoteRow({
  message,
  icon = 'information-circle-outline',
  onPress,
}: NoticeProps & { onPress?: () => void }): ReactNode {
  const content = (
    <>
      <Icon name={icon} size={15} />
      <Text variant="footnote" style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role="link" feedback="highlight" onPress={onPress} style={[styles.row, styles.link]}>
      {content}
      <Icon name="open-outline" size={15} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 9 },
  banner: { borderRadius: radii.control },
  link: { minHeight: TOUCH_TARGET_SIZE, paddingVertical: 6 },
  message: { flex: 1 },
});
