import type { default as MapView, Marker, Polygon } from 'react-native-maps';

export interface BaseMapComponents {
  MapView: typeof MapView;
  Marker: typeof Marker;
  Polygon: typeof Polygon;
}

export interface BaseMapService {
  /** Null where react-native-maps cannot run. */
  components: BaseMapComponents | null;
}
