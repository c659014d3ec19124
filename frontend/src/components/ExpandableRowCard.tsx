import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE, useTheme } from '@/lib/theme';

import { RowCard } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ExpandableRowCardProps<Item> {
  items: Item[];
  collapsedCount: number;
  renderRow: (item: Item) => ReactNode;
}

/** Shows the first rows and a button for the rest, unless only one would be hidden. */
export function ExpandableRowCard<Item extends { id: string }>({
  items,
  collapsedCount,
  renderRow,
}: ExpandableRowCardProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { accents } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = items.length > collapsedCount + 1;
  return (
    <RowCard>
      {(isCollapsible && !isExpanded ? items.slice(0, collapsedCount) : items).map((item) => (
        <Fragment key={item.id}>{renderRow(item)}</Fragment>
      ))}
      {isCollapsible && (
        <Touchable
          feedback="highlight"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="control" color={accents.primary.text}>
            {isExpanded ? t('showLess') : t('showAll', { total: items.length })}
          </Text>
        </Touchable>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
});
