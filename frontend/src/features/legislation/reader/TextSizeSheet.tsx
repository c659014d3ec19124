import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { ScrollContent } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { spacing } from '@/lib/theme';

import { FONT_SIZES, getTextMetrics, useTextSize } from './textSize';

export function TextSizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('legislation');
  const { fontSize } = useTextSize();
  return (
    <Sheet title={t('textSize.title')} onClose={onClose}>
      <ScrollContent contentContainerStyle={styles.content}>
        <Card isPadded>
          <Text variant="legal" style={getTextMetrics(fontSize)}>
            {t('textSize.sample')}
          </Text>
        </Card>
        <SegmentedControl
          label={t('textSize.title')}
          options={FONT_SIZES.map((size) => ({ value: size, label: String(size) }))}
          value={fontSize}
          onChange={(size) => useTextSize.setState({ fontSize: size })}
        />
      </ScrollContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
