import { useState, type ReactElement } from 'react';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { PickerField } from '@/components/ui/PickerField';
import { useNames } from '@/hooks/search/useNames';
import { nameOptions } from '@/utils/search/formOptions';

interface NamePickerProps {
  kind: 'make' | 'model';
  /** For a model: its make. Without one the picker is disabled. */
  make?: string | null;
  value: string | null;
  onChange: (name: string | null) => void;
  required?: boolean;
  withUnlisted: boolean;
  error?: string | null;
}

const ONLY_LISTED = 'This list holds only what is in a yard now. An alert can watch for the rest.';

export function namePlaceholder(kind: NamePickerProps['kind'], required = false): string {
  return required ? `Choose a ${kind}` : `Any ${kind}`;
}

export function NamePicker({
  kind,
  make = null,
  value,
  onChange,
  required,
  withUnlisted,
  error,
}: NamePickerProps): ReactElement {
  const [open, setOpen] = useState(false);
  const { names, failure, refresh } = useNames(make);
  const label = kind === 'make' ? 'Make' : 'Model';
  const placeholder = namePlaceholder(kind, required);
  const disabled = kind === 'model' && make === null;
  return (
    <>
      <PickerField
        label={label}
        icon={kind === 'make' ? 'car-outline' : 'pricetag-outline'}
        value={value}
        placeholder={placeholder}
        disabled={disabled}
        error={error}
        onPress={() => {
          setOpen(true);
          refresh();
        }}
      />
      {open && (
        <OptionSheet
          title={label}
          options={names && nameOptions(names, required ? null : placeholder, value, withUnlisted)}
          emptyDetail={withUnlisted ? undefined : ONLY_LISTED}
          isSelected={(name) => name === value}
          onPick={onChange}
          onClose={() => setOpen(false)}
          failure={failure}
          onRetry={refresh}
        />
      )}
    </>
  );
}
