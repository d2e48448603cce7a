import type { Place } from '@junkyard/contract';
import type { FrameStore } from '@/hooks/map/useMapFrame';
import type { Margins } from '@/utils/map/viewport';
import type { MapYard } from '@/utils/map/mapYards';

/** What both maps take. Each follows the live radius by itself. */
export interface CanvasProps {
  entries: readonly MapYard[];
  origin: Place | null;
  frame: FrameStore;
  margins: Margins;
  selectedIds: readonly string[];
  /** The yards under the pin that was pressed; none for the map itself. */
  onPress: (entries: readonly MapYard[]) => void;
  /** The map could not be drawn at all. */
  onFailure: () => void;
}
