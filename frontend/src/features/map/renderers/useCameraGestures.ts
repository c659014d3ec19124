import { useEffect, useEffectEvent } from 'react';
import {
  type ComposedGesture,
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { cancelAnimation, Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type Camera, clampCamera, clampValue, convertToMap, panCamera, zoomCamera } from '../model/camera';
import { isNearCamera } from '../model/framing';
import { CAMERA_ANIMATION_MS, type MapRendererProps } from './rendererProps';

const TIMING = { duration: CAMERA_ANIMATION_MS, easing: Easing.out(Easing.cubic) };
/** With this easing, a fling of velocity × duration / 3 starts at the finger's speed. */
const FLING_SECONDS = CAMERA_ANIMATION_MS / 1000 / 3;
const MIN_FLING_VELOCITY = 200;
const MAX_FLING_VELOCITY = 2500;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 12;

/** Moves `liveCamera` on the UI thread. React hears of it only when it comes to rest. */
export function useCameraGestures({ size, camera, targetCamera, limits, onCameraSettle, onPress }: MapRendererProps): {
  liveCamera: SharedValue<Camera>;
  gesture: ComposedGesture;
} {
  const liveCamera = useSharedValue(camera);
  const activeGestureCount = useSharedValue(0);
  const hasPinched = useSharedValue(false);

  function animateCamera(destination: Camera): void {
    'worklet';
    liveCamera.set(
      withTiming({ ...destination }, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onCameraSettle, destination);
      }),
    );
  }

  function startMovement(): void {
    'worklet';
    cancelAnimation(liveCamera);
    if (activeGestureCount.get() === 0) hasPinched.set(false);
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function endMovement(velocityX: number, velocityY: number): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) return;
    // Lifting the fingers of a pinch one at a time reads as a fast swipe.
    if (hasPinched.get() || Math.hypot(velocityX, velocityY) < MIN_FLING_VELOCITY) {
      scheduleOnRN(onCameraSettle, liveCamera.get());
      return;
    }
    const flingOffset = {
      x: clampValue(velocityX, -MAX_FLING_VELOCITY, MAX_FLING_VELOCITY) * FLING_SECONDS,
      y: clampValue(velocityY, -MAX_FLING_VELOCITY, MAX_FLING_VELOCITY) * FLING_SECONDS,
    };
    animateCamera(panCamera(liveCamera.get(), flingOffset, limits));
  }

  const followTarget = useEffectEvent((destination: Camera) => {
    if (activeGestureCount.get() === 0) animateCamera(destination);
  });
  useEffect(() => {
    if (targetCamera) followTarget(targetCamera);
  }, [targetCamera]);

  // The base map can hand over from anywhere in the world, where this renderer has nothing to draw.
  const returnToLimits = useEffectEvent(() => {
    const clampedCamera = clampCamera(camera, limits);
    if (!targetCamera && !isNearCamera(camera, clampedCamera)) animateCamera(clampedCamera);
  });
  useEffect(() => returnToLimits(), []);

  const pan = usePanGesture({
    testID: 'map-pan',
    averageTouches: true,
    onActivate: () => startMovement(),
    onUpdate: ({ changeX, changeY }) => liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }, limits)),
    onDeactivate: ({ velocityX, velocityY }) => endMovement(velocityX, velocityY),
  });

  const pinch = usePinchGesture({
    testID: 'map-pinch',
    onActivate: () => {
      startMovement();
      hasPinched.set(true);
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const anchor = convertToMap({ x: focalX, y: focalY }, liveCamera.get(), size);
      liveCamera.set(zoomCamera(liveCamera.get(), scaleChange, anchor, limits));
    },
    onDeactivate: () => endMovement(0, 0),
  });

  const doubleTap = useTapGesture({
    testID: 'map-double-tap',
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_DELAY_MS,
    onActivate: ({ x, y }) => {
      const anchor = convertToMap({ x, y }, liveCamera.get(), size);
      animateCamera(zoomCamera(liveCamera.get(), DOUBLE_TAP_SCALE, anchor, limits));
    },
  });

  const tap = useTapGesture({
    testID: 'map-tap',
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => scheduleOnRN(onPress, convertToMap({ x, y }, liveCamera.get(), size)),
  });

  const gesture = useCompetingGestures(useSimultaneousGestures(pan, pinch), useExclusiveGestures(doubleTap, tap));
  return { liveCamera, gesture };
}
