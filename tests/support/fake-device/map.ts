import type { MapCamera } from '@domain/map-camera';
import { createElement, useEffect, useImperativeHandle } from 'react';

import type { MapViewProps } from '@/platform/map/map';

/** Renders each marker as a labelled element. The controls act on the map that rendered last. */
export function createFakeMap() {
  const state: { props?: MapViewProps; camera?: MapCamera } = {};

  function moveCamera(camera: MapCamera) {
    state.camera = camera;
    state.props?.onCameraIdle?.(camera);
  }

  function recordProps(props: MapViewProps) {
    state.props = props;
  }

  function MapView({ ref, ...props }: MapViewProps) {
    useEffect(() => recordProps(props));
    useImperativeHandle(ref, () => ({ moveCamera }));
    const markers = props.markers?.map(({ id, label, onPress, content }) =>
      createElement(
        'View',
        {
          key: id,
          accessible: true,
          role: onPress ? 'button' : 'img',
          'aria-label': label,
          onPress,
        },
        content,
      ),
    );
    return createElement('View', { 'aria-label': props.label, onPress: props.onPress }, markers);
  }

  return {
    MapView,
    moveCamera,
    getCamera: () => state.camera ?? state.props?.initialCamera,
    getCircle: () => state.props?.circle,
  };
}
