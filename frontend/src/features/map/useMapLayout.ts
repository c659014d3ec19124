import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { useIsWide } from '@/hooks/useLayout';

import type { Size, Viewport } from './model/camera';

/** Used until the controls of a phone are measured. */
const ESTIMATED_INSETS = { top: 120, bottom: 170 };

export interface MapLayout {
  /** An upright tablet keeps the bottom card, since a panel would leave a narrow strip for a wide country. */
  hasSidePanel: boolean;
  viewport: Viewport;
  measureMap: (event: LayoutChangeEvent) => void;
  measureTopControls: (event: LayoutChangeEvent) => void;
  measureBottomControls: (event: LayoutChangeEvent) => void;
}

export function useMapLayout(): MapLayout {
  const windowSize = useWindowDimensions();
  const hasSidePanel = useIsWide() && windowSize.width > windowSize.height;
  const [{ width, height }, setSize] = useState<Size>(windowSize);
  const [topInset, setTopInset] = useState(ESTIMATED_INSETS.top);
  const [bottomInset, setBottomInset] = useState(ESTIMATED_INSETS.bottom);
  const viewport = useMemo(() => ({ width, height, topInset, bottomInset }), [width, height, topInset, bottomInset]);

  /** A screen that is hidden behind another can report an empty layout. */
  function createLayoutHandler(onMeasure: (size: Size) => void): (event: LayoutChangeEvent) => void {
    return ({ nativeEvent: { layout } }) => {
      if (layout.width > 0) onMeasure(layout);
    };
  }

  return {
    hasSidePanel,
    viewport,
    measureMap: createLayoutHandler(setSize),
    measureTopControls: createLayoutHandler((size) => setTopInset(size.height)),
    measureBottomControls: createLayoutHandler((size) => setBottomInset(size.height)),
  };
}
