import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fonts, useTheme } from '@/lib/theme';

const variants = StyleSheet.create({
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 35, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extrabold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  row: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22 },
  legal: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 26 },
  control: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: fonts.extrabold, fontSize: 12, lineHeight: 17, letterSpacing: 0.7 },
});

type Variant = keyof typeof variants;

const SECONDARY_VARIANTS: Variant[] = ['caption', 'footnote', 'label'];

/** Large type grows less with the system font scale, as it does in the platforms' own apps. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = { title: 1.3, heading: 1.5 };

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: string;
}

export function Text({ variant = 'body', color, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const defaultColor = SECONDARY_VARIANTS.includes(variant) ? colors.secondaryText : colors.text;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[variants[variant], { color: color ?? defaultColor }, style]}
      {...props}
    />
  );
}
