import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { GAP } from '@/constants/theme';
import { filterOptions, type PickerOption } from '@/utils/ui/options';
import { AppText } from './AppText';
import { FailureView } from './FailureView';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { SkeletonCards } from './SkeletonCards';
import { StatusView } from './StatusView';
import { TextField } from './TextField';

interface OptionSheetProps<Value> {
  title: string;
  /** Undefined while they load, or after a failure. */
  options: readonly PickerOption<Value>[] | undefined;
  /** Makes an option of the typed text itself, to lead the list. */
  optionFromText?: (text: string) => PickerOption<Value> | null;
  isSelected: (value: Value) => boolean;
  /** A sheet for one choice closes after it; one for `multiple` stays open. */
  onPick: (value: Value) => void;
  onClose: () => void;
  multiple?: boolean;
  numeric?: boolean;
  /** What to do when the typed text finds nothing. */
  emptyDetail?: string;
  failure?: unknown;
  onRetry?: () => void;
  /** Between the search box and the list. */
  children?: ReactNode;
}

/** A searchable list in a sheet, open for as long as it is mounted. */
export function OptionSheet<Value>({
  title,
  options,
  optionFromText,
  isSelected,
  onPick,
  onClose,
  multiple = false,
  numeric = false,
  emptyDetail = 'Check what you typed.',
  failure,
  onRetry,
  children,
}: OptionSheetProps<Value>): ReactElement {
  const [text, setText] = useState('');
  const found = filterOptions(options ?? [], text);
  const typed = optionFromText?.(text);
  const shown = typed ? [typed, ...found.filter(({ value }) => value !== typed.value)] : found;

  const pick = (option: PickerOption<Value> | undefined): void => {
    if (!option || option.disabled) return;
    onPick(option.value);
    if (!multiple) onClose();
  };

  const placeholder = options ? (
    <StatusView icon="search-outline" title="Nothing found" detail={emptyDetail} />
  ) : failure && onRetry ? (
    <FailureView failure={failure} onRetry={onRetry} />
  ) : (
    <SkeletonCards />
  );

  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <View style={styles.tools}>
        <TextField
          label={`Find in ${title.toLowerCase()} list`}
          hideLabel
          icon="search-outline"
          placeholder="Type to find"
          inputMode={numeric ? 'numeric' : 'search'}
          autoCorrect={false}
          autoCapitalize="none"
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => text !== '' && pick(shown[0])}
        />
        {children}
      </View>
      <FlatList
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={title}
        data={shown}
        initialNumToRender={16}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        keyExtractor={(option) => String(option.value)}
        ListEmptyComponent={placeholder}
        renderItem={({ item, index }) => (
          <>
            {item.heading !== undefined && item.heading !== shown[index - 1]?.heading && (
              <AppText variant="label" color="inkMuted" style={styles.heading}>
                {item.heading}
              </AppText>
            )}
            <OptionRow
              role={multiple ? 'checkbox' : 'radio'}
              label={item.label}
              detail={item.detail}
              note={item.note}
              disabled={item.disabled}
              selected={isSelected(item.value)}
              onPress={() => pick(item)}
            />
          </>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { gap: GAP.xs, paddingHorizontal: GAP.lg, paddingBottom: GAP.sm },
  heading: { paddingTop: GAP.xl, paddingBottom: GAP.sm },
  list: { paddingHorizontal: GAP.lg, paddingBottom: GAP.xxl },
});
