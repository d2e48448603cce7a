import type { ReactElement } from 'react';
import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { TypedSearchField } from '@/components/search/TypedSearchField';
import { VehicleFields } from '@/components/search/VehicleFields';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TextField } from '@/components/ui/TextField';
import { useMyCarForm } from '@/hooks/myCars/useMyCarForm';
import { MAX_MY_CAR_NAME_LENGTH, type MyCar } from '@/utils/myCars/myCar';

interface MyCarEditorProps {
  title: string;
  initial: MyCar;
}

export function MyCarEditor({ title, initial }: MyCarEditorProps): ReactElement {
  const { name, setName, choice, typed, refusal, save, question } = useMyCarForm(initial);
  const footer = (
    <>
      {refusal !== null && (
        <AppText role="alert" variant="label" color="dangerText">
          Not saved. {refusal}
        </AppText>
      )}
      <ActionButton
        size="large"
        icon="checkmark"
        label="Save car"
        busy={typed.reading}
        onPress={save}
      />
    </>
  );
  return (
    <ScreenFrame title={title} back footer={footer}>
      <Panel>
        <TextField
          label="Name (optional)"
          icon="create-outline"
          placeholder="Such as “Work truck”"
          maxLength={MAX_MY_CAR_NAME_LENGTH}
          returnKeyType="done"
          value={name}
          onChangeText={setName}
        />
      </Panel>
      <Panel>
        <TypedSearchField typed={typed} placeholder="04 civic coupe" />
        <VehicleFields purpose="myCar" choice={choice} onChange={typed.pick} />
      </Panel>
      {question && <DiscardDialog {...question} />}
    </ScreenFrame>
  );
}
