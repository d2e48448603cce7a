import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { GAP, MIN_TARGET, TYPE_SCALE } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { FieldFrame, useFieldBox } from './FieldFrame';
import { Glyph, type GlyphName } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: GlyphName;
  error?: string | null;
  /** For a search box, whose placeholder and icon already say what it is. */
  hideLabel?: boolean;
}

export function TextField({
  label,
  icon,
  error,
  hideLabel,
  ...props
}: TextFieldProps): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error}>
      <View
        style={[
          useFieldBox(Boolean(error)),
          focused && [styles.focused, { outlineColor: palette.brandText }],
        ]}
      >
        {icon && <Glyph name={icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.inkMuted}
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[styles.input, { color: palette.ink }]}
        />
        {props.value !== '' && (
          <GlyphButton
            icon="close-circle"
            color="inkMuted"
            label="Clear text"
            onPress={() => props.onChangeText('')}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box around the icon and the text shows the focus, in place of the input's own ring.
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET,
    paddingRight: GAP.sm,
    fontSize: TYPE_SCALE.input.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
