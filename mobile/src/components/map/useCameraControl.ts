import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '@/theme';

import type { MapViewProps } from './types';

interface CameraControlOptions {
  props: MapViewProps;
  /** Changes when the map's size or padding changes; null until the map accepts commands. */
  layoutKey: string | null;
  moveCamera: (durationMs: number) => void;
}

/** Decides when the map follows `props.camera`. Returns the handler of the user's gestures. */
export function useCameraControl({ props, layoutKey, moveCamera }: CameraControlOptions) {
  const isMotionReduced = useReducedMotion();
  const isMovedByUser = useRef(false);
  const isPositioned = useRef(false);
  const serializedCamera = JSON.stringify(props.camera);
  const resetKey = props.cameraKey ?? serializedCamera;

  function applyCamera() {
    if (layoutKey === null || isMovedByUser.current) return;
    moveCamera(isPositioned.current && !isMotionReduced ? durations.camera : 0);
    isPositioned.current = true;
  }
  const handleCameraChange = useEffectEvent(applyCamera);

  useEffect(() => {
    isMovedByUser.current = false;
  }, [resetKey]);

  useEffect(() => handleCameraChange(), [serializedCamera, resetKey, layoutKey]);

  useImperativeHandle(props.ref, () => ({
    recenter() {
      isMovedByUser.current = false;
      applyCamera();
    },
  }));

  return function handleUserMove() {
    isMovedByUser.current = true;
    props.onUserMove?.();
  };
}
