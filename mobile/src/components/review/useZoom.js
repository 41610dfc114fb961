import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MOST_ZOOM = 6;

function within(value, lowest, highest) {
  'worklet';
  return Math.min(Math.max(value, lowest), highest);
}

/** Pinch and drag for a picture that fills a frame of `width` by `height`. */
export function useZoom({ width, height }) {
  const [zoom, setZoom] = useState(1);
  const view = useSharedValue({ scale: 1, x: 0, y: 0 });

  function move(factor, dx, dy) {
    'worklet';
    const before = view.get();
    const scale = within(before.scale * factor, 1, MOST_ZOOM);
    const shift = (offset, by, side) => {
      const room = (side * (scale - 1)) / 2;
      return within((offset * scale) / before.scale + by, -room, room);
    };
    view.set({ scale, x: shift(before.x, dx, width), y: shift(before.y, dy, height) });
    return scale;
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => move(scaleChange, 0, 0))
    .onEnd(() => setZoom(view.get().scale));
  // Until the picture is zoomed, a drag belongs to the page.
  const drag = Gesture.Pan()
    .enabled(zoom > 1)
    .onChange(({ changeX, changeY }) => {
      move(1, changeX, changeY);
    });

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, drag),
    style,
    isZoomed: zoom > 1,
    atMost: zoom >= MOST_ZOOM,
    zoomBy: (factor) => setZoom(move(factor, 0, 0)),
  };
}
