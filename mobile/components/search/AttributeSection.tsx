import { ATTRIBUTE_NAMES } from '@junkyard/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { FailureView } from '@/components/ui/FailureView';
import { Notice } from '@/components/ui/Notice';
import { CORNER, GAP } from '@/constants/theme';
import { attributeOptionsQuery } from '@/hooks/search/attributeOptionsQuery';
import { usePalette } from '@/hooks/ui/usePalette';
import { valuesNotOffered } from '@/utils/search/attributeOptions';
import {
  describeAttributes,
  yearRangeError,
  type VehicleChoice,
} from '@/utils/search/vehicleChoice';
import { AttributeField } from './AttributeField';
import { FoldRow } from './FoldRow';

interface AttributeSectionProps {
  choice: VehicleChoice;
  onChange: (change: Partial<VehicleChoice>) => void;
  /** Whether a vehicle whose attribute is not known will be shown. */
  withUnknown: boolean;
}

/** One folded field for each attribute in the contract's table, and the beginning of a VIN. */
export function AttributeSection({
  choice,
  onChange,
  withUnknown,
}: AttributeSectionProps): ReactElement {
  const { hairline } = usePalette();
  const [open, setOpen] = useState(false);
  const summary = describeAttributes(choice.attributes).join(' · ');
  const {
    data: options,
    error,
    isLoading,
    isPlaceholderData,
    refetch,
  } = useQuery({
    ...attributeOptionsQuery(choice),
    enabled: (open || summary !== '') && yearRangeError(choice) === null,
    placeholderData: keepPreviousData,
  });
  const notOffered =
    options && !isPlaceholderData ? valuesNotOffered(choice.attributes, options) : [];
  return (
    <>
      {choice.vin_prefix !== null && (
        <ChipRow label="VIN" wrap>
          <Chip
            removable
            icon="barcode-outline"
            label={`VIN starts with ${choice.vin_prefix}`}
            onPress={() => onChange({ vin_prefix: null })}
          />
        </ChipRow>
      )}
      <View style={[styles.section, { borderColor: hairline }]}>
        <FoldRow
          icon="options-outline"
          title="Engine, body, drive, color"
          summary={summary}
          open={open}
          onToggle={() => setOpen(!open)}
        />
        {open && (
          <View style={[styles.fields, { borderTopColor: hairline }]}>
            {error && <FailureView compact failure={error} onRetry={() => void refetch()} />}
            {isLoading && (
              <AppText aria-live="polite" variant="note" color="inkMuted">
                Loading the choices…
              </AppText>
            )}
            {ATTRIBUTE_NAMES.map((name) => (
              <AttributeField
                key={name}
                name={name}
                offered={options?.[name] ?? []}
                chosen={choice.attributes[name] ?? []}
                onChange={(values) => onChange({ attributes: { [name]: values } })}
              />
            ))}
            <AppText variant="small" color="inkMuted">
              {withUnknown
                ? 'A car with no VIN may still match, so it is listed too, and marked.'
                : 'With no model chosen, only cars known to match are listed.'}
            </AppText>
          </View>
        )}
      </View>
      {notOffered.length > 0 && (
        <Notice
          tone="caution"
          icon="alert-circle-outline"
          text={`This vehicle is not known to come in: ${notOffered.join(', ')}.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { borderWidth: 1, borderRadius: CORNER.control },
  fields: { gap: GAP.sm, padding: GAP.md, borderTopWidth: 1 },
});
