import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  question: string;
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
      <AppText color="inkSoft">{question}</AppText>
      <View>
        {actions.map((action, at) => (
          <OptionRow
            key={at}
            icon={icon}
            label={action.title}
            note={action.note}
            onPress={() => {
              onClose();
              action.run();
            }}
          />
        ))}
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
      question={length > 1 ? `An alert watches ${rule}. Which one?` : 'Tap the car to go on.'}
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
