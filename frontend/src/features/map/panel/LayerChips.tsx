import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';

import { LAYERS } from '../model/layers';
import type { PanelProps } from './panelProps';

export function LayerChips({ layer: activeLayer, onLayerChange }: PanelProps): ReactNode {
  const { t } = useTranslation('map');
  return LAYERS.map((layer) => (
    <Chip
      key={layer}
      label={t(`layers.${layer}`)}
      isSelected={layer === activeLayer}
      onPress={() => onLayerChange(layer)}
    />
  ));
}
