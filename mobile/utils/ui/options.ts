export interface PickerOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  note?: string;
  disabled?: boolean;
  /** Other text that finds it, such as "Chevy" or "00". */
  aliases?: readonly string[];
  /** Options that share a heading stand under it, after those without one. */
  heading?: string;
}

/** "CR-V", "cr v" and "crv" are the same, and so are "Montréal" and "montreal". */
function folded(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** The options that hold `text`: an equal name first, then those that start with it. */
export function filterOptions<Value>(
  options: readonly PickerOption<Value>[],
  text: string,
): readonly PickerOption<Value>[] {
  const wanted = folded(text);
  const ranked = options.map((option) => {
    const { label, aliases = [], detail = '' } = option;
    const names = [label, ...aliases].map(folded);
    const rank = [
      wanted === '' || names.includes(wanted),
      names.some((name) => name.startsWith(wanted)),
      folded(label + detail).includes(wanted),
    ].indexOf(true);
    return { option, rank, section: Number(option.heading !== undefined) };
  });
  return ranked
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.section - b.section || a.rank - b.rank)
    .map(({ option }) => option);
}

/** The chosen values after a tap on one option. */
export function toggled<Value>(chosen: readonly Value[], value: Value): Value[] {
  return chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value];
}
