import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useFormatter';
import { type AccentName, createThemedStyles, onDarkColors, radii, spacing } from '@/lib/theme';

import { CoverImage } from './CoverImage';
import { HeaderBackground } from './HeaderBackground';
import { Text } from './Text';

interface HeaderCardProps {
  accent: AccentName;
  title: string;
  /** `heading` suits long titles. */
  titleVariant?: 'title' | 'heading';
  /** Above the title. A string is upper-cased. */
  overline?: ReactNode;
  subtitle?: string;
  leading?: ReactNode;
  /** Right of the title. A loaded cover image takes its place. */
  artwork?: ReactNode;
  coverUrl?: string | null;
  statistics?: { value: string; label: string }[];
  children?: ReactNode;
}

export function HeaderCard({
  accent,
  title,
  titleVariant = 'title',
  overline,
  subtitle,
  leading,
  artwork,
  coverUrl = null,
  statistics,
  children,
}: HeaderCardProps): ReactNode {
  const styles = useStyles();
  const { formatUpperCase } = useFormatter();
  const [loadedCoverUrl, setLoadedCoverUrl] = useState<string | null>(null);
  const hasCover = coverUrl !== null && coverUrl === loadedCoverUrl;
  // Beside artwork, larger text would break a long name inside the word.
  const maxFontScale = artwork ? 1.1 : 1.3;
  return (
    <View style={styles.card}>
      <HeaderBackground accent={accent} />
      <CoverImage url={coverUrl} onLoad={() => setLoadedCoverUrl(coverUrl)} />
      {hasCover && <View style={styles.scrim} />}
      <View style={[styles.top, hasCover && styles.topOnCover]}>
        {leading}
        <View style={styles.texts}>
          {typeof overline === 'string' ? (
            <Text variant="label" color={onDarkColors.secondaryText} maxFontSizeMultiplier={maxFontScale}>
              {formatUpperCase(overline)}
            </Text>
          ) : (
            overline
          )}
          <Text variant={titleVariant} role="heading" color={onDarkColors.text} maxFontSizeMultiplier={maxFontScale}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={onDarkColors.secondaryText} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {!hasCover && artwork}
      </View>
      {statistics && (
        <View style={styles.statistics}>
          {statistics.map(({ value, label }) => (
            <View key={label} accessible style={styles.statistic}>
              <Text variant="subheading" color={onDarkColors.text}>
                {value}
              </Text>
              <Text variant="footnote" color={onDarkColors.secondaryText}>
                {label}
              </Text>
            </View>
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    padding: spacing.lg,
    gap: 14,
    borderRadius: radii.header,
    overflow: 'hidden',
    backgroundColor: '#0A0F1F',
    borderWidth: isDark ? 1 : 0,
    borderColor: colors.border,
  },
  scrim: { position: 'absolute', inset: 0, backgroundColor: 'rgba(10,15,31,0.62)' },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  topOnCover: { minHeight: 140, alignItems: 'flex-end' },
  texts: { flex: 1, gap: spacing.xs },
  statistics: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  statistic: {
    flexGrow: 1,
    paddingHorizontal: 11,
    paddingVertical: 9,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: onDarkColors.border,
    backgroundColor: onDarkColors.surface,
  },
}));
