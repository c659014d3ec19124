import { type Coordinates, projectCoordinates } from '@salname/dataset/geometry/projection';
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { convertToScreen } from '@/features/map/model/camera';
import { PLANE_RESOLUTION } from '@/features/map/renderers/SvgCanvas';

import { PHONE_WINDOW } from './renderApp';

/** The camera that the SVG map was last drawn with, from the position of its canvas. */
export function getDrawnCamera() {
  const { transform } = StyleSheet.flatten(
    screen.getAllByTestId('map-canvas', { includeHiddenElements: true }).at(-1)!.props.style,
  );
  const [x, y, resolution] = transform.map((step: object) => Object.values(step)[0] * PLANE_RESOLUTION);
  return { x, y, resolution };
}

function getScreenPoint(coordinates: Coordinates) {
  return convertToScreen(projectCoordinates(coordinates), getDrawnCamera(), PHONE_WINDOW);
}

async function performGesture(testId: string, startEvent: object, endEvent: object) {
  const gesture = createGestureController(testId);
  await act(async () => {
    gesture.begin({ ...startEvent });
    gesture.activate({ ...startEvent });
    gesture.update({ ...startEvent });
    gesture.update({ ...endEvent });
    gesture.end({ ...endEvent });
  });
}

export function tapMap(coordinates: Coordinates) {
  const point = getScreenPoint(coordinates);
  return performGesture('map-tap', point, point);
}

export function pinchMap(coordinates: Coordinates, scale: number) {
  const { x: focalX, y: focalY } = getScreenPoint(coordinates);
  return performGesture('map-pinch', { focalX, focalY, scale: 1 }, { focalX, focalY, scale });
}

export function panMap(translationX: number, translationY: number) {
  return performGesture(
    'map-pan',
    { translationX: 0, translationY: 0 },
    { translationX, translationY, velocityX: 0, velocityY: 0 },
  );
}

/** The ids of the units that the SVG map draws in a group, such as `province` or `selection`. */
export function listDrawnIds(groupName: string): string[] {
  const paths = screen.queryAllByTestId(new RegExp(`^map-${groupName}-\\d+$`), { includeHiddenElements: true });
  return paths.map((path) => path.props.testID.split('-').at(-1));
}
