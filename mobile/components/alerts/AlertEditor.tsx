import { useState, type ReactElement } from 'react';
import { VehicleFields } from '@/components/search/VehicleFields';
import { YardPicker } from '@/components/search/YardPicker';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useSaveAlert } from '@/hooks/alerts/useSaveAlert';
import {
  draftError,
  isSameDraft,
  MAX_ALERT_NAME_LENGTH,
  type AlertDraft,
} from '@/utils/alerts/alert';
import { criteriaFor, describeCriteria } from '@/utils/search/criteria';
import { changeChoice, type VehicleChoice } from '@/utils/search/vehicleChoice';
import { AlertStatusNotice } from './AlertStatusNotice';
import { DiscardDialog } from '@/components/ui/DiscardDialog';

interface AlertEditorProps {
  id: string;
  title: string;
  initial: AlertDraft;
}

export function AlertEditor({ id, title, initial }: AlertEditorProps): ReactElement {
  const [draft, setDraft] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const { phase, save } = useSaveAlert(id);
  const busy = phase !== 'editing' && phase !== 'unreadable';
  const question = useDiscardGuard(!busy && !isSameDraft(draft, initial));

  const { name, criteria } = draft;
  const [choice] = criteria.vehicles;
  const setCriteria = (vehicle: VehicleChoice, yardIds: string[]): void =>
    setDraft({ name, criteria: criteriaFor(vehicle, yardIds) });
  const error = draftError(draft);
  const submit = (): void => {
    setSubmitted(true);
    if (error === null) save(draft);
  };
  const failure = phase === 'unreadable' ? 'Your other alerts could not be read. Try again.' : null;
  const refusal = submitted ? (error ?? failure) : null;

  const footer = (
    <>
      {refusal !== null && (
        <AppText role="alert" variant="label" color="dangerText">
          Not saved. {refusal}
        </AppText>
      )}
      <ActionButton size="large" icon="checkmark" label="Save alert" busy={busy} onPress={submit} />
    </>
  );

  return (
    <ScreenFrame title={title} back footer={footer}>
      <AlertStatusNotice id={id} />
      <Panel>
        <VehicleFields
          purpose="alert"
          choice={choice}
          onChange={(change) => setCriteria(changeChoice(choice, change), criteria.yard_ids)}
          makeError={submitted && choice.make === null ? 'An alert needs a make.' : null}
        />
        <YardPicker yardIds={criteria.yard_ids} onChange={(ids) => setCriteria(choice, ids)} />
        <TextField
          label="Name (optional)"
          icon="create-outline"
          placeholder={choice.make === null ? 'Such as “Project car”' : describeCriteria(criteria)}
          maxLength={MAX_ALERT_NAME_LENGTH}
          returnKeyType="done"
          value={name}
          onChangeText={(changed) => setDraft({ name: changed, criteria })}
        />
      </Panel>
      <AppText variant="note" color="inkMuted">
        An alert reports cars that arrive from now on. Search finds those already in a yard.
      </AppText>
      {question && <DiscardDialog {...question} />}
    </ScreenFrame>
  );
}
