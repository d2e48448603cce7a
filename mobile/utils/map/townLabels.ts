import type { Place } from '@junkyard/contract';
import { isOnScreen, toScreen, toWorld, type Spot, type Viewport } from './viewport';

const MAX_LABELS = 10;
const LETTER_WIDTH = 6.5;
const LINE_HEIGHT = 14;
const LABEL_GAP = 14;
/** On the town, else just below a pin that stands on it. */
const OFFSETS = [0, 9, 16];

export interface TownLabel extends Spot {
  key: string;
  name: string;
}

interface Box extends Spot {
  halfWidth: number;
  halfHeight: number;
}

function overlaps(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
    Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight
  );
}

/** As many of the towns, largest first, as fit on screen clear of the obstacles and of each other. */
export function placeLabels(
  towns: readonly Place[],
  view: Viewport,
  obstacles: readonly Box[],
): TownLabel[] {
  const taken = [...obstacles];
  const labels: TownLabel[] = [];
  for (const town of towns) {
    if (labels.length === MAX_LABELS) break;
    const { x, y } = toScreen(view, toWorld(town));
    if (!isOnScreen(view, { x, y }, -LINE_HEIGHT)) continue;
    const name = town.label.replace(/, \w+$/, '');
    const halfWidth = (name.length * LETTER_WIDTH) / 2;
    if (x < halfWidth || x > view.width - halfWidth) continue;
    const box = OFFSETS.map((offset) => ({
      x,
      y: y + offset,
      halfWidth,
      halfHeight: LINE_HEIGHT / 2,
    })).find((candidate) => !taken.some((other) => overlaps(candidate, other)));
    if (!box) continue;
    taken.push({
      ...box,
      halfWidth: halfWidth + LABEL_GAP,
      halfHeight: box.halfHeight + LABEL_GAP,
    });
    labels.push({ key: town.label, name, x, y: box.y });
  }
  return labels;
}
