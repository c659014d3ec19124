import { useRouter } from 'expo-router';
import { type ReactNode, type Ref, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListPaneContext, useBottomInset } from '@/hooks/useLayout';
import { createThemedStyles, spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export const CONTENT_MAX_WIDTH = 820;

interface ScreenProps {
  /** Without a title the screen has no header bar. */
  title?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

function BackButton(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <IconButton
      icon="chevron-back"
      label={t('back')}
      onPress={() => (router.canGoBack() ? router.back() : router.replace('/'))}
    />
  );
}

/** The background, safe areas and header bar of a screen. */
export function Screen({ title, isTab = false, actions, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const hasLargeTitle = useContext(ListPaneContext) !== null || isTab;
  return (
    <View style={[styles.screen, { paddingTop: top + spacing.sm, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.column}>
        {title !== undefined && (
          <View style={styles.header}>
            {!hasLargeTitle && <BackButton />}
            <Text
              variant={hasLargeTitle ? 'title' : 'subheading'}
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            {actions}
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

/** Padding that keeps scrolling content clear of the screen's edges, the tab bar and the home indicator. */
export function useContentPadding(): Pick<ViewStyle, 'paddingHorizontal' | 'paddingTop' | 'paddingBottom'> {
  return { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: useBottomInset() + spacing.xl };
}

export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollViewInstance> }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[useContentPadding(), contentContainerStyle]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: 10,
  },
  title: { flex: 1, marginLeft: spacing.xs },
}));
