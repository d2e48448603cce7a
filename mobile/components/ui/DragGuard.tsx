import { useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';

const SLOP_PX = 10;

interface DragGuardProps {
  children: ReactNode;
}

/** A browser ends a mouse drag with a click, which would press whatever was dragged. */
export function DragGuard({ children }: DragGuardProps): ReactNode {
  const drag = useRef({ startX: 0, moved: false });
  if (Platform.OS !== 'web') return children;
  return (
    <div
      role="presentation"
      onPointerDownCapture={({ clientX }) => (drag.current = { startX: clientX, moved: false })}
      onPointerMoveCapture={({ clientX }) => {
        if (Math.abs(clientX - drag.current.startX) > SLOP_PX) drag.current.moved = true;
      }}
      onClickCapture={(event) => {
        const byPointer = event.detail > 0;
        if (byPointer && drag.current.moved) event.stopPropagation();
      }}
    >
      {children}
    </div>
  );
}
