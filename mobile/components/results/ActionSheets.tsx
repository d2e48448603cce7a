import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import type { GlyphName } from '@/components/ui/Glyph';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import {
  useAlertOffers,
  useKeepActions,
  type VehicleAction,
} from '@/hooks/results/useResultActions';
import type { ResultsSheetProps } from './sheets';

interface WhichSheetProps {
  title: string;
  /** Null when the list has one vehicle, and the sheet is only for the caveats. */
  question: string | null;
  icon: GlyphName;
  actions: (VehicleAction & { note?: string })[];
  onClose: () => void;
}

function WhichSheet({ title, question, icon, actions, onClose }: WhichSheetProps): ReactElement {
  const caveats = new Set(actions.flatMap((action) => action.caveats));
  return (
    <Sheet title={title} onClose={onClose}>
      {[...caveats].map((caveat) => (
        <Notice key={caveat} tone="caution" text={caveat} />
      ))}
      {question !== null && <AppText color="inkSoft">{question}</AppText>}
      <View>
        {actions.map(({ title: label, note, run }, at) => {
          const onPress = (): void => {
            onClose();
            run();
          };
          return question === null ? (
            <ActionButton key={at} icon={icon} label="Continue" onPress={onPress} />
          ) : (
            <OptionRow key={at} icon={icon} label={label} note={note} onPress={onPress} />
          );
        })}
      </View>
    </Sheet>
  );
}

export function AlertSheet({ results, onClose }: ResultsSheetProps): ReactElement {
  const offers = useAlertOffers(results);
  const { length } = results.shown;
  const rule = offers.length < length ? 'one car, and needs its make' : 'one car';
  return (
    <WhichSheet
      title="Create alert"
      question={length > 1 ? `An alert watches ${rule}. Which one?` : null}
      icon="notifications-outline"
      actions={offers.map((offer) => ({
        ...offer,
        note: offer.exists ? 'Has an alert' : undefined,
      }))}
      onClose={onClose}
    />
  );
}

export function KeepSheet({ results, onClose }: ResultsSheetProps): ReactElement {
  return (
    <WhichSheet
      title="Keep in My cars"
      question="Which one?"
      icon="star-outline"
      actions={useKeepActions(results)}
      onClose={onClose}
    />
  );
}
