import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { darkTheme, onDarkColors, radii, spacing, TOUCH_TARGET_SIZE } from '@/lib/theme';
import type { ToastAction } from '@/lib/toast';

import { useTabBarInset } from './TabBar';

function renderNotice({
  text1,
  props: { action },
  isVisible,
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  if (!isVisible) return null;
  return (
    <View style={styles.toast}>
      <Text variant="control" color={onDarkColors.text} style={styles.message}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="row" color={darkTheme.accents.favourites.text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function ToastHost(): ReactNode {
  return <Toast config={{ notice: renderNotice }} position="bottom" bottomOffset={useTabBarInset() + spacing.md} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: darkTheme.colors.border,
    boxShadow: '0 6px 18px rgba(0,0,0,0.3)',
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
