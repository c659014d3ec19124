import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import {
  type AccentName,
  createThemedStyles,
  onDarkColors,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
  useTheme,
} from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  /** Leave undefined on a chip that is an action rather than a choice. */
  isSelected?: boolean;
  accent?: AccentName;
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  isSelected,
  accent = 'primary',
  leading,
  trailingIcon,
  onPress,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const { accents, colors } = useTheme();
  const { solid } = accents[accent];
  const color = isSelected ? onDarkColors.text : colors.secondaryText;
  const isChoice = isSelected !== undefined && trailingIcon === undefined;
  return (
    <Touchable
      aria-label={label}
      {...(isChoice && { role: 'radio', 'aria-checked': isSelected })}
      style={styles.target}
      onPress={(event) => {
        playSelectionHaptic();
        onPress?.(event);
      }}
      {...props}
    >
      <View style={[styles.pill, isSelected && { backgroundColor: solid, borderColor: solid }]}>
        {leading}
        <Text variant="control" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** A horizontally scrolling row of chips that spans the screen and brings its own side padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
