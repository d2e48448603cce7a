import {
  ATTRIBUTE_NAMES,
  ATTRIBUTES,
  formatAttribute,
  matchesValue,
  type AttributeFilters,
  type AttributeName,
  type AttributeOptions,
  type AttributeValue,
} from '@junkyard/contract';
import type { PickerOption } from '@/utils/ui/options';

/** The values to choose from: any chosen that the vehicle does not come in, then those it does. */
export function valuesToOffer(
  offered: readonly AttributeValue[],
  chosen: readonly AttributeValue[],
): AttributeValue[] {
  const others = chosen.filter((value) => !offered.includes(value));
  // A single value tells no vehicle from another.
  return offered.length > 1 || chosen.length > 0 ? [...others, ...offered] : [];
}

/** The chosen values that rule out every vehicle of this kind, as far as anything is known. */
export function valuesNotOffered(chosen: AttributeFilters, options: AttributeOptions): string[] {
  return ATTRIBUTE_NAMES.flatMap((name) => {
    const wanted: readonly AttributeValue[] = chosen[name] ?? [];
    const offered: readonly AttributeValue[] = options[name];
    const possible = wanted.some((one) => offered.some((value) => matchesValue(name, value, one)));
    return possible || offered.length === 0 ? [] : wanted.map((one) => formatAttribute(name, one));
  });
}

/** For an attribute that matches by its beginning, typed text is a value: K24 is every K24. */
export function prefixOption(
  name: AttributeName,
  text: string,
): PickerOption<AttributeValue> | null {
  const { schema, matchesPrefix } = ATTRIBUTES[name];
  const value = schema.safeParse(text.trim().toUpperCase()).data;
  if (!matchesPrefix || !value) return null;
  return { value, label: String(value), detail: `Every code that starts with ${value}` };
}
