import type { ReactNode } from 'react';
import { View } from 'react-native';

import { playSelectionHaptic } from '@/lib/haptics';
import { createThemedStyles, radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/lib/theme';

import type { Option } from './SelectChip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ label, options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <Text
              variant="control"
              color={isSelected ? colors.text : colors.secondaryText}
              maxFontSizeMultiplier={options.length > 3 ? 1.15 : 1.8}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, cardShadow, isDark }) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.control, backgroundColor: colors.muted },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: isDark ? colors.strongBorder : colors.card, boxShadow: cardShadow },
  label: { textAlign: 'center', fontSize: 12.5, lineHeight: 16 },
}));
