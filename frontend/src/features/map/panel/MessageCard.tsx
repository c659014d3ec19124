import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { spacing, useTheme } from '@/lib/theme';

interface MessageCardProps {
  icon: IconName;
  title: string;
  message: string;
  onClose: () => void;
  /** The actions. */
  children: ReactNode;
}

export function MessageCard({ icon, title, message, onClose, children }: MessageCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card style={styles.card} onAccessibilityEscape={onClose}>
      <ScrollView persistentScrollbar style={styles.scroll} contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <IconTile icon={icon} accent="favourites" />
          <Text variant="subheading" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" variant="plain" label={t('close')} onPress={onClose} />
        </View>
        <Text color={colors.secondaryText}>{message}</Text>
      </ScrollView>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  scroll: { flexGrow: 0 },
  content: { padding: spacing.lg, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.md },
  actions: { padding: spacing.lg, paddingTop: 0, gap: spacing.sm },
  title: { flex: 1 },
});
