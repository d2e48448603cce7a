import type { ReactElement } from 'react';
import { FailureView } from '@/components/ui/FailureView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useCountedSearch } from '@/hooks/map/useCountedSearch';
import { useLocationLifecycle } from '@/hooks/location/useLocationLifecycle';
import { useMapFocus } from '@/hooks/map/useMapFocus';
import { useMapYards } from '@/hooks/map/useMapYards';
import { useLocationStore } from '@/store/location/locationStore';
import { BackToVehicle } from './BackToVehicle';
import { MapButton } from './MapButton';
import { MapLayout } from './MapLayout';
import { RangeHeader } from './RangeHeader';
import { useMapEngine } from './useMapEngine';
import { YardPanel } from './YardPanel';

export function YardMap(): ReactElement {
  useLocationLifecycle();
  const place = useLocationStore((state) => state.place);
  const search = useCountedSearch();
  const { entries, recounting, failure, retry } = useMapYards(search.criteria, place);
  const { frame, selectedIds, pressPin, openYard, showRange } = useMapFocus(entries);
  const { Canvas, onFailure, ...engine } = useMapEngine();

  const header = { title: 'Map', actions: <BackToVehicle /> };
  if (!entries) return <ScreenFrame {...header} loading failure={failure} onRetry={retry} />;
  return (
    <ScreenFrame {...header} scroll={false} wide>
      {failure && <FailureView compact failure={failure} onRetry={retry} />}
      <MapLayout
        subject={selectedIds}
        header={
          <RangeHeader
            entries={entries}
            hasRange={place !== null}
            recounting={recounting}
            search={search}
            engine={engine}
          />
        }
        map={(margins) =>
          Canvas && (
            <>
              <Canvas
                entries={entries}
                origin={place}
                frame={frame}
                margins={margins}
                selectedIds={selectedIds}
                onPress={pressPin}
                onFailure={onFailure}
              />
              <MapButton
                icon="scan"
                label={place ? 'Fit the radius' : 'Show the continent'}
                slot={0}
                margins={margins}
                onPress={showRange}
              />
            </>
          )
        }
        panel={
          <YardPanel
            entries={entries}
            place={place}
            searchId={recounting ? undefined : search.openId}
            onRefresh={retry}
            selectedIds={selectedIds}
            pressPin={pressPin}
            openYard={openYard}
          />
        }
      />
    </ScreenFrame>
  );
}
