import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const WIDE_MIN_WIDTH = 740;
/** Leaves out a phone in landscape. */
const WIDE_MIN_HEIGHT = 500;

/** True when the window shows the side rail and two panes. */
export function useIsWide(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= WIDE_MIN_WIDTH && height >= WIDE_MIN_HEIGHT;
}

/** The distance from the window's bottom edge to the top of the floating tab bar, where it shows. */
export const TabBarInsetContext = createContext(0);

/** The height at the bottom of a screen that the tab bar or the home indicator covers. */
export function useBottomInset(): number {
  return Math.max(useContext(TabBarInsetContext), useSafeAreaInsets().bottom);
}

export interface ListPaneState {
  /** The path that the detail pane shows; null while it is empty. */
  detailPath: string | null;
}

/** Non-null inside the list pane of a wide window. */
export const ListPaneContext = createContext<ListPaneState | null>(null);
