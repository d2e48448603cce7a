import { useRef, type CSSProperties, type PointerEvent, type ReactElement } from 'react';
import { CORNER, MIN_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { useRadiusEffect } from '@/hooks/location/useRadiusEffect';
import { isSecondTap } from '@/services/taps';
import { restRadius, useLiveRadius } from '@/store/location/liveRadius';
import { radiusScale } from '@/utils/location/radiusSteps';
import type { DistanceUnit } from '@/utils/location/units';
import { adjustRadius, RADIUS_LABEL, slideToStop, spokenRadius } from './radiusControl';

const THUMB = 20;
const BAR = 4;

/** The slider library's web version has no keys, and renders and lays out at every move. */
export function RadiusTrack({ unit }: { unit: DistanceUnit }): ReactElement {
  const { brandText, controlEdge } = usePalette();
  const track = useRef<HTMLDivElement>(null);
  const filled = useRef<HTMLDivElement>(null);
  const carriage = useRef<HTMLDivElement>(null);
  const heldBox = useRef<DOMRect | null>(null);

  useRadiusEffect((km) => {
    const scale = radiusScale(km, unit);
    const share = scale.index / (scale.stopsKm.length - 1);
    filled.current?.style.setProperty('transform', `scaleX(${share})`);
    carriage.current?.style.setProperty('transform', `translateX(${(share - 1) * 100}%)`);
    for (const [name, value] of Object.entries(spokenRadius(km, scale, unit))) {
      track.current?.setAttribute(name, String(value));
    }
  });

  const follow = ({ clientX }: PointerEvent): void => {
    if (!heldBox.current) return;
    const { left, width } = heldBox.current;
    const share = Math.min(1, Math.max(0, (clientX - left - THUMB / 2) / (width - THUMB)));
    const scale = radiusScale(useLiveRadius.getState().km, unit);
    slideToStop(share * (scale.stopsKm.length - 1), scale);
  };
  const hold = (event: PointerEvent): void => {
    if (event.button !== 0 || isSecondTap(event)) return;
    // Spares the page the mouse events that would repeat each move.
    event.preventDefault();
    event.currentTarget.setPointerCapture(event.pointerId);
    heldBox.current = event.currentTarget.getBoundingClientRect();
    follow(event);
  };
  const release = (): void => {
    heldBox.current = null;
    restRadius();
  };

  return (
    <div
      ref={track}
      role="slider"
      tabIndex={0}
      aria-label={RADIUS_LABEL}
      onKeyDown={(event) => adjustRadius(event.key, unit) && event.preventDefault()}
      onPointerDown={hold}
      onPointerMove={follow}
      onLostPointerCapture={release}
      style={styles.track}
    >
      <div style={{ ...styles.bar, color: controlEdge }} />
      <div ref={filled} style={{ ...styles.bar, ...styles.moving, color: brandText }} />
      <div ref={carriage} style={{ ...styles.carriage, ...styles.moving, color: brandText }}>
        <div style={styles.thumb} />
      </div>
    </div>
  );
}

/** Drawn with borders, which a high-contrast mode keeps. */
const styles = {
  track: {
    position: 'relative',
    flex: 1,
    height: MIN_TARGET,
    borderRadius: CORNER.control,
    cursor: 'pointer',
    touchAction: 'pan-y pinch-zoom',
    userSelect: 'none',
    contain: 'strict',
  },
  bar: {
    position: 'absolute',
    inset: `${(MIN_TARGET - BAR) / 2}px 0`,
    border: `${BAR / 2}px solid`,
    borderRadius: BAR,
  },
  carriage: { position: 'absolute', inset: `${(MIN_TARGET - THUMB) / 2}px 0`, left: THUMB },
  thumb: { float: 'right', border: `${THUMB / 2}px solid`, borderRadius: THUMB },
  moving: { transformOrigin: 'left', willChange: 'transform' },
} satisfies Record<string, CSSProperties>;
