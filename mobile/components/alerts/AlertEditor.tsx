import { useState, type ReactElement } from 'react';
import { CriteriaFields } from '@/components/search/CriteriaFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/hooks/alerts/useDiscardGuard';
import { useSaveAlert } from '@/hooks/alerts/useSaveAlert';
import {
  draftError,
  isSameDraft,
  MAX_ALERT_NAME_LENGTH,
  type AlertDraft,
} from '@/utils/alerts/alert';
import { describeCriteria } from '@/utils/search/criteria';
import { AlertStatusNotice } from './AlertStatusNotice';
import { DiscardDialog } from './DiscardDialog';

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
        <CriteriaFields
          purpose="alert"
          criteria={criteria}
          onChange={(changed) => setDraft({ name, criteria: changed })}
          makeError={
            submitted && criteria.vehicles[0].make === null ? 'An alert needs a make.' : null
          }
        />
        <TextField
          label="Name (optional)"
          icon="create-outline"
          placeholder={
            criteria.vehicles[0].make === null
              ? 'Such as “Project car”'
              : describeCriteria(criteria)
          }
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
