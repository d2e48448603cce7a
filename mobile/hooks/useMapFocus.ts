import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '@/services/toast';
import { useLiveRadius } from '@/store/liveRadius';
import { boundsAround, boundsOf, isOneSpot, type Bounds } from '@/utils/map/geography';
import { isWithin, type YardStock } from '@/utils/map/yardStock';
import { useMapFrame } from './useMapFrame';

const AROUND_A_YARD_KM = 12;

export interface MapFocus {
  frame: Bounds;
  selectedIds: readonly string[];
  /** Opens the yards of a pin, or zooms in on them if that would part them. None closes them. */
  pressPin: (stock: readonly YardStock[]) => void;
  /** Opens a yard from the list, and brings it into view. */
  openYard: (entry: YardStock) => void;
  showRange: () => void;
}

/** Which yards are open and what the map shows. `/map?yard=ID` opens on that yard. */
export function useMapFocus(stock: readonly YardStock[] | null): MapFocus {
  const { frame, show, showRange } = useMapFrame();
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const linkedId = useLocalSearchParams<{ yard?: string }>().yard;

  const select = useCallback(
    (chosen: readonly YardStock[]) => {
      setSelectedIds(chosen.map(({ yard }) => yard.id));
      // The link is spent, so that following it again opens the yard again.
      if (linkedId) router.setParams({ yard: undefined });
    },
    [linkedId],
  );

  const pressPin = useCallback(
    (pressed: readonly YardStock[]) => {
      const yards = pressed.map(({ yard }) => yard);
      if (isOneSpot(yards)) select(pressed);
      else show(boundsOf(yards.map(({ lng, lat }) => [lng, lat])));
    },
    [select, show],
  );

  const openYard = useCallback(
    (entry: YardStock) => {
      select([entry]);
      if (entry.km !== null && isWithin(entry, useLiveRadius.getState().km)) showRange();
      else show(boundsAround(entry.yard, AROUND_A_YARD_KM));
    },
    [select, show, showRange],
  );

  const followLink = useEffectEvent(() => {
    const linked = stock?.find(({ yard }) => yard.id === linkedId)?.yard;
    setSelectedIds(linked ? [linked.id] : []);
    if (linked) show(boundsAround(linked, AROUND_A_YARD_KM));
    else showToast('That yard is no longer on the map');
  });
  const isLoaded = stock !== null;
  useEffect(() => {
    if (linkedId && isLoaded) followLink();
  }, [linkedId, isLoaded]);

  return { frame, selectedIds, pressPin, openYard, showRange };
}
