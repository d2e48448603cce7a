import type { Suggestion } from '@junkyard/contract';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui/OptionRow';
import {
  replaceVehicle,
  type FormVehicles,
  type VehicleChoices,
} from '@/utils/search/formVehicles';
import { describeUnused, keptFromForm, withTyped } from '@/utils/search/typedChoices';
import { ANY_VEHICLE } from '@/utils/search/vehicleChoice';

interface SuggestionListProps {
  suggestions: readonly Suggestion[];
  form: FormVehicles;
  onTake: (vehicles: VehicleChoices, suggestion: Suggestion) => void;
}

/** Each reading, with all that it leaves out of the text and all that it keeps from the form. */
export function SuggestionList({ suggestions, form, onTake }: SuggestionListProps): ReactElement {
  const cleared = {
    ...form,
    vehicles: replaceVehicle(form.vehicles, form.openIndex ?? 0, ANY_VEHICLE),
  };
  return (
    <View role="group" aria-label="Suggestions" aria-live="polite">
      {suggestions.map((suggestion, index) => {
        const kept = keptFromForm(form, suggestion).join(', ');
        return (
          <Fragment key={suggestion.label}>
            <OptionRow
              icon="car-outline"
              label={suggestion.label}
              detail={kept && `Keeps ${kept} from the form`}
              caution={describeUnused(suggestion).join('\n')}
              onPress={() => onTake(withTyped(form, suggestion), suggestion)}
            />
            {index === 0 && kept !== '' && (
              <OptionRow
                icon="refresh-outline"
                label={`Only ${suggestion.label}`}
                detail={`Clears ${kept}`}
                onPress={() => onTake(withTyped(cleared, suggestion), suggestion)}
              />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
