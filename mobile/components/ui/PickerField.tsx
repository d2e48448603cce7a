import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GAP } from '@/constants/theme';
import { AppText } from './AppText';
import { FieldFrame, useFieldBox } from './FieldFrame';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface PickerFieldProps {
  label: string;
  value: string | null;
  placeholder: string;
  icon?: GlyphName;
  error?: string | null;
  /** Marks the field while the message stands elsewhere. */
  invalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a sheet. Its name is "Label: value". */
export function PickerField({
  label,
  value,
  placeholder,
  icon,
  error,
  invalid = Boolean(error),
  ...props
}: PickerFieldProps): ReactElement {
  const shown = value ?? placeholder;
  return (
    <FieldFrame label={label} error={error}>
      <Tappable
        {...props}
        aria-label={`${label}: ${shown}`}
        style={[useFieldBox(invalid), styles.box]}
      >
        {icon && <Glyph name={icon} color={value === null ? 'inkMuted' : 'brandText'} />}
        <AppText
          variant={value === null ? 'body' : 'strong'}
          color={value === null ? 'inkMuted' : 'ink'}
          style={styles.value}
        >
          {shown}
        </AppText>
        <Glyph name="chevron-down" size={16} />
      </Tappable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: GAP.md, paddingVertical: GAP.xs },
  value: { flex: 1 },
});
