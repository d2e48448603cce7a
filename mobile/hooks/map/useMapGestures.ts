import { useMemo, type KeyboardEvent, type WheelEvent } from 'react';
import type { ComposedGesture, Gesture, GestureType } from 'react-native-gesture-handler';
import type { Move } from '@/utils/map/viewport';
import type { OutlineCamera } from './useOutlineCamera';

export const ZOOM_STEP = 2;

const KEY_PAN = 80;
const KEY_MOVES: Record<string, Move> = {
  ArrowLeft: { x: KEY_PAN, y: 0, scale: 1 },
  ArrowRight: { x: -KEY_PAN, y: 0, scale: 1 },
  ArrowUp: { x: 0, y: KEY_PAN, scale: 1 },
  ArrowDown: { x: 0, y: -KEY_PAN, scale: 1 },
};
const KEY_ZOOMS: Record<string, number> = { '+': ZOOM_STEP, '=': ZOOM_STEP, '-': 1 / ZOOM_STEP };
const WHEEL_PIXELS_A_DOUBLING = 300;
const CLICK_AFTER_DRAG_MS = 150;

/** Is handed the library, which a browser downloads apart from the map's code. */
export type GestureRecipe = (gestures: typeof Gesture) => ComposedGesture | GestureType;

interface MapGestures {
  recipe: GestureRecipe;
  /** A browser clicks whatever is under the mouse at the end of a drag. */
  wasJustDragged: () => boolean;
  web: {
    onKeyDown: (event: KeyboardEvent) => void;
    onWheel: (event: WheelEvent<HTMLElement>) => void;
  };
}

/** Drag, pinch and double tap; and in a browser, the wheel and the keys. */
export function useMapGestures(camera: OutlineCamera, animated: boolean): MapGestures {
  return useMemo(() => {
    let draggedAt = -Infinity;
    const rest = (): void => {
      draggedAt = performance.now();
      camera.rest();
    };
    const recipe: GestureRecipe = (Gesture) => {
      const drag = Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .minDistance(4)
        .onChange(({ changeX, changeY }) => camera.nudge({ x: changeX, y: changeY, scale: 1 }))
        .onEnd(rest);
      const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange, focalX, focalY }) =>
          camera.pinch(scaleChange, { x: focalX, y: focalY }),
        )
        .onEnd(rest);
      const doubleTap = Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(20)
        .onStart(({ x, y }) => camera.zoom(ZOOM_STEP, animated, { x, y }));
      return Gesture.Simultaneous(drag, pinch, doubleTap);
    };

    return {
      recipe,
      wasJustDragged: () => performance.now() - draggedAt < CLICK_AFTER_DRAG_MS,
      web: {
        onKeyDown: (event) => {
          const [move, factor] = [KEY_MOVES[event.key], KEY_ZOOMS[event.key]];
          if (event.ctrlKey || event.metaKey || event.altKey || !(move ?? factor)) return;
          event.preventDefault();
          if (factor) return camera.zoom(factor, animated);
          if (move) camera.nudge(move);
          camera.rest();
        },
        onWheel: ({ currentTarget, clientX, clientY, deltaY }) => {
          const { left, top } = currentTarget.getBoundingClientRect();
          const focus = { x: clientX - left, y: clientY - top };
          camera.zoom(2 ** (-deltaY / WHEEL_PIXELS_A_DOUBLING), animated, focus);
        },
      },
    };
  }, [camera, animated]);
}
