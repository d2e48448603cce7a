import type { Vehicle, Yard } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FactRow } from '@/components/ui/FactRow';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Panel } from '@/components/ui/Panel';
import { copyText } from '@/services/vehicle/sharing';
import { DATE_SOURCES, dateAtYard } from '@/utils/vehicle/addedDate';

interface VehicleFactsProps {
  vehicle: Vehicle;
  yard: Yard | undefined;
}

/** What the title above does not already say, starting with what decides whether a part fits. */
export function VehicleFacts({ vehicle, yard }: VehicleFactsProps): ReactElement {
  const isRenamed =
    vehicle.listed_as?.toLowerCase() !== `${vehicle.make} ${vehicle.model}`.toLowerCase();
  const facts = {
    Trim: vehicle.trim,
    Colour: vehicle.color,
    Engine: vehicle.engine,
    Transmission: vehicle.transmission,
    VIN: vehicle.vin,
    'Stock number': vehicle.stock_number,
    'Listed as': isRenamed ? vehicle.listed_as : null,
    'Date added': vehicle.added_known ? yard && dateAtYard(vehicle.added_at, yard) : 'Unknown',
    'Date source': DATE_SOURCES[vehicle.added_source],
  };
  return (
    <Panel title="Vehicle">
      <View>
        {Object.entries(facts).map(([label, value]) =>
          value ? (
            <FactRow key={label} label={label} value={value}>
              {label === 'VIN' && (
                <GlyphButton
                  icon="copy-outline"
                  label="Copy VIN"
                  onPress={() => void copyText(value, label)}
                />
              )}
            </FactRow>
          ) : null,
        )}
      </View>
    </Panel>
  );
}
