import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '@/services/toast';
import { boundsAround, boundsOf, isOneSpot } from '@/utils/map/geography';
import type { MapYard } from '@/utils/map/mapYards';
import { useMapFrame, type FrameStore } from './useMapFrame';

const AROUND_A_YARD_KM = 20;
const WITH_THE_USER_KM = 160;
const CLOSEST_KM = 8;

export interface MapFocus {
  frame: FrameStore;
  selectedIds: readonly string[];
  /** Opens the yards of a pin, or zooms in on them if that would part them. None closes them. */
  pressPin: (entries: readonly MapYard[]) => void;
  /** Opens a yard from the list, and brings it into view. */
  openYard: (entry: MapYard) => void;
  showRange: () => void;
}

/** Which yards are open and what the map shows. `/map?yard=ID` opens on that yard. */
export function useMapFocus(entries: readonly MapYard[] | null): MapFocus {
  const { frame, show, showRange } = useMapFrame();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const linkedId = useLocalSearchParams<{ yard?: string }>().yard;

  const select = useCallback(
    (chosen: readonly MapYard[]) => {
      setSelectedIds(chosen.map(({ yard }) => yard.id));
      // The link is spent, so that following it again opens the yard again.
      if (linkedId) router.setParams({ yard: undefined });
    },
    [linkedId],
  );

  const pressPin = useCallback(
    (pressed: readonly MapYard[]) => {
      const yards = pressed.map(({ yard }) => yard);
      if (isOneSpot(yards)) select(pressed);
      else show(boundsOf(yards.map(({ lng, lat }) => [lng, lat])));
    },
    [select, show],
  );

  const openYard = useCallback(
    (entry: MapYard) => {
      select([entry]);
      // Wide enough to show the user too, unless the yard is a long way off.
      const km = entry.km !== null && entry.km <= WITH_THE_USER_KM ? entry.km : AROUND_A_YARD_KM;
      show(boundsAround(entry.yard, Math.max(km, CLOSEST_KM)));
    },
    [select, show],
  );

  const followLink = useEffectEvent(() => {
    const linked = entries?.find(({ yard }) => yard.id === linkedId)?.yard;
    setSelectedIds(linked ? [linked.id] : []);
    if (linked) show(boundsAround(linked, AROUND_A_YARD_KM));
    else showToast('That yard is no longer on the map');
  });
  const isLoaded = entries !== null;
  useEffect(() => {
    if (linkedId && isLoaded) followLink();
  }, [linkedId, isLoaded]);

  return { frame, selectedIds, pressPin, openYard, showRange };
}
