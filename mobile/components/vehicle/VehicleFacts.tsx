import type { Vehicle, Yard } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { FactRow } from '@/components/ui/FactRow';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Panel } from '@/components/ui/Panel';
import { copyText } from '@/services/vehicle/sharing';
import { unknownAttributes, vehicleFacts, type Fact } from '@/utils/vehicle/facts';
import { unknownLabel } from '@/utils/vehicle/fit';
import { BuiltAlikeButton } from './BuiltAlikeButton';

interface VehicleFactsProps {
  vehicle: Vehicle;
  yard: Yard | undefined;
}

function FactRows({ facts }: { facts: Fact[] }): ReactElement {
  return (
    <View>
      {facts.map(({ label, value }) => (
        <FactRow key={label} label={label} value={value}>
          {label === 'VIN' && (
            <GlyphButton
              icon="copy-outline"
              label="Copy VIN"
              onPress={() => void copyText(value, label)}
            />
          )}
        </FactRow>
      ))}
    </View>
  );
}

/** What the VIN says of a vehicle, and apart from that, what its yard says. */
export function VehicleFacts({ vehicle, yard }: VehicleFactsProps): ReactElement {
  const facts = vehicleFacts(vehicle, yard);
  const decoded = facts.filter(({ fromVin }) => fromVin);
  const unknown = unknownLabel(unknownAttributes(vehicle));
  return (
    <>
      {decoded.length > 0 && (
        <Panel title="From the VIN">
          <FactRows facts={decoded} />
          <AppText variant="small" color="inkMuted">
            As it left the factory. Parts may have changed since.
          </AppText>
        </Panel>
      )}
      <Panel title="From the yard">
        <FactRows facts={facts.filter(({ fromVin }) => !fromVin)} />
        {unknown && (
          <AppText variant="small" color="inkMuted">
            {unknown}.
          </AppText>
        )}
        <BuiltAlikeButton vehicle={vehicle} />
      </Panel>
    </>
  );
}
