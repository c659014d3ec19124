import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showToast(message: string, action?: ToastAction): void {
  Toast.show({ type: 'notice', text1: message, props: { action }, visibilityTime: action ? 6000 : 3000 });
  AccessibilityInfo.announceForAccessibility(message);
}
