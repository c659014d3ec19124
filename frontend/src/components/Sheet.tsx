import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabBarInsetContext } from '@/hooks/useLayout';
import { createThemedStyles, radii, spacing } from '@/lib/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const DISMISS_DISTANCE = 90;
const ENTRY_OFFSET = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Takes most of the window's height, which a virtualized list needs. */
  isTall?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted. Dragging its header down closes it. */
export function Sheet({ title, onClose, isTall = false, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const dragStartY = useRef(0);
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const settleSheet = (): void => offsetY.set(withSpring(0, { overshootClamping: true }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop: top + spacing.xxl }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          onLayout={settleSheet}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isTall && styles.tall, offsetStyle]}
        >
          <View
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => void (dragStartY.current = nativeEvent.pageY)}
            onResponderMove={({ nativeEvent }) => offsetY.set(Math.max(0, nativeEvent.pageY - dragStartY.current))}
            onResponderTerminate={settleSheet}
            onResponderRelease={() => (offsetY.get() > DISMISS_DISTANCE ? onClose() : settleSheet())}
          >
            <View style={styles.handle} />
            <View style={styles.header}>
              <Text variant="heading" role="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" variant="plain" label={t('close')} onPress={onClose} />
            </View>
          </View>
          <TabBarInsetContext value={0}>{children}</TabBarInsetContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: 'rgba(4,8,16,0.55)' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.background,
  },
  tall: { height: 680 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.strongBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
}));
