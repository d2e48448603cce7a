export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  note?: string;
  disabled?: boolean;
}

/** "CR-V", "cr v" and "crv" are the same, and so are "Montréal" and "montreal". */
function folded(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** The options that hold `text`: an equal label first, then those that start with it. */
export function filterOptions<Value>(
  options: readonly PickerOption<Value>[],
  text: string,
): readonly PickerOption<Value>[] {
  const wanted = folded(text);
  if (wanted === '') return options;
  const rank = ({ label }: PickerOption<Value>): number =>
    Number(folded(label) !== wanted) + Number(!folded(label).startsWith(wanted));
  return options
    .filter(({ label, detail = '' }) => folded(label + detail).includes(wanted))
    .sort((a, b) => rank(a) - rank(b));
}
