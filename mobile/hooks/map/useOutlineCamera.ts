import {
  startTransition,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { View } from 'react-native';
import { stretch } from '@/services/map/restyle';
import {
  fitViewport,
  isMoveWithin,
  moveBetween,
  movedViewport,
  viewportBetween,
  zoomMove,
  type Margins,
  type Move,
  type Size,
  type Spot,
  type Viewport,
} from '@/utils/map/viewport';
import type { FrameStore } from './useMapFrame';

/** The picture is drawn this far beyond the screen, so that a drag uncovers no gap. */
export const DRAWN_BEYOND = 140;

const GLIDE_MS = 240;
const STRETCH_BEFORE_REDRAW = 1.35;
const LONGEST_GLIDE = { shift: 1200, factor: 4.5 };

/** Drawing is dear and a transform is cheap: the `drawn` picture is stretched to look like `shown`. */
interface Views {
  drawn: Viewport;
  shown: Viewport;
}

export interface OutlineCamera {
  /** Follows a finger. */
  nudge: (move: Move) => void;
  pinch: (factor: number, focus: Spot) => void;
  rest: () => void;
  glideTo: (target: Viewport, animated: boolean) => void;
  zoom: (factor: number, animated: boolean, focus?: Spot) => void;
  stop: () => void;
}

function createCamera(start: Viewport, onChange: (views: Views) => void): OutlineCamera {
  let views: Views = { drawn: start, shown: start };
  let destination: Viewport | null = null;
  let frame = 0;

  const show = (shown: Viewport, drawn: Viewport): void => onChange((views = { drawn, shown }));
  const stop = (): void => {
    cancelAnimationFrame(frame);
    destination = null;
  };

  const nudge = (move: Move): void => {
    stop();
    const shown = movedViewport(views.shown, move);
    const drift = moveBetween(views.drawn, shown);
    show(shown, isMoveWithin(drift, DRAWN_BEYOND, STRETCH_BEFORE_REDRAW) ? views.drawn : shown);
  };

  const glideTo = (target: Viewport, animated: boolean): void => {
    stop();
    const from = views.shown;
    const isNear = isMoveWithin(
      moveBetween(from, target),
      LONGEST_GLIDE.shift,
      LONGEST_GLIDE.factor,
    );
    if (!animated || !isNear) return show(target, target);
    // The wider of the two pictures covers the screen all the way.
    const drawn = target.scale <= from.scale ? target : views.drawn;
    let startedAt: number | undefined;
    const step = (time: number): void => {
      const done = (time - (startedAt ??= time)) / GLIDE_MS;
      if (done >= 1) return glideTo(target, false);
      show(viewportBetween(from, target, 1 - (1 - done) ** 3), drawn);
      frame = requestAnimationFrame(step);
    };
    destination = target;
    frame = requestAnimationFrame(step);
  };

  return {
    nudge,
    glideTo,
    stop,
    pinch: (factor, focus) => nudge(zoomMove(views.shown, factor, focus)),
    rest: () => show(views.shown, views.shown),
    zoom: (factor, animated, focus) => {
      const from = destination ?? views.shown;
      glideTo(movedViewport(from, zoomMove(from, factor, focus)), animated);
    },
  };
}

interface CameraRig {
  camera: OutlineCamera;
  /** The view to draw. */
  drawn: Viewport;
  /** For the view that holds the drawing. */
  picture: RefObject<View | null>;
}

/** The outline map's camera. It goes wherever the frame does. */
export function useOutlineCamera(
  frame: FrameStore,
  size: Size,
  margins: Margins,
  animated: boolean,
): CameraRig {
  const picture = useRef<View>(null);
  const [drawn, setDrawn] = useState(() => fitViewport(frame.getState().bounds, size, margins));
  const onScreen = useRef<Views>({ drawn, shown: drawn });
  const [camera] = useState(() => {
    let ordered = drawn;
    return createCamera(drawn, (views) => {
      onScreen.current.shown = views.shown;
      stretch(picture.current, moveBetween(onScreen.current.drawn, views.shown));
      // In slices between frames. Until it is ready, the old picture is stretched.
      if (views.drawn !== ordered) startTransition(() => setDrawn(views.drawn));
      ordered = views.drawn;
    });
  });

  useLayoutEffect(() => {
    onScreen.current.drawn = drawn;
    stretch(picture.current, moveBetween(drawn, onScreen.current.shown));
  }, [drawn]);

  useEffect(() => {
    const follow = (): void =>
      camera.glideTo(fitViewport(frame.getState().bounds, size, margins), animated);
    follow();
    return frame.subscribe(follow);
  }, [camera, frame, size, margins, animated]);
  useEffect(() => camera.stop, [camera]);

  return { camera, drawn, picture };
}
