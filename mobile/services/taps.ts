import { isDoubleTap, type Tap } from '@/utils/ui/doubleTap';

interface PressEvent {
  timeStamp: number;
  nativeEvent: { pageX?: number; pageY?: number };
}

let lastTap: Tap | undefined;

/**
 * Records a press, and tells whether it only repeats the one before. The first tap may have put
 * another control under the finger, such as Buy or the next row's bin, and nobody aimed at that.
 */
export function isSecondTap(event: PressEvent | undefined): boolean {
  const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
  // A key or a screen reader presses at no position.
  if (!event || (x === 0 && y === 0)) return false;
  const previous = lastTap;
  lastTap = { x, y, time: event.timeStamp };
  return previous !== undefined && isDoubleTap(previous, lastTap);
}
