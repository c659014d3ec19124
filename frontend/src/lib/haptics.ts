import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // A device without a haptic engine rejects the call.
  selectionAsync().catch(() => undefined);
}
