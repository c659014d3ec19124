import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListPaneContext } from '@/hooks/useLayout';
import { spacing, useTheme } from '@/lib/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** A figure on the right, in place of the chevron. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  titleLineCount?: number;
}

/** `children` appear under the subtitle. The row is pressable when it has `href` or `onPress`. */
export function ListRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  titleLineCount,
  children,
  style,
  ...props
}: ListRowProps): ReactNode {
  const { accents } = useTheme();
  const detailPath = useContext(ListPaneContext)?.detailPath;
  const isSelected = typeof props.href === 'string' && props.href.split('?')[0] === detailPath;
  const hasChevron = props.href !== undefined && value === undefined && trailing === undefined;

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="row" numberOfLines={titleLineCount}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
          {children}
        </View>
        {value !== undefined && <Text variant="row">{value}</Text>}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </>
  );

  if (props.href === undefined && !props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      feedback="highlight"
      style={[styles.row, isSelected && { backgroundColor: accents.primary.tint }, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  // At a large font scale the value wraps under the title.
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: 2 },
});
