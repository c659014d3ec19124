import type { UnitType } from '@salname/dataset/records/units';

import type { Layer } from '../model/layers';
import type { MapController } from '../useMapState';

export interface PanelProps {
  controller: MapController;
  layer: Layer;
  /** The unit type that the map colours at present. */
  level: UnitType;
  onLayerChange: (layer: Layer) => void;
}
