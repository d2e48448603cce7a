/** Shorter values are store numbers and the like. Hiding them would garble every message. */
const SHORTEST_SECRET = 4;
const SHORTEST_KEY = 8;
const HIDDEN = '***';

const spellingsOf = (value: string): string[] => [
  value,
  encodeURIComponent(value),
  new URLSearchParams([['', value]]).toString().slice(1),
];

const casesOf = (value: string): string[] => [value, value.toUpperCase(), value.toLowerCase()];

/** The values that a feed sends, and that nobody else may see. */
export class Secrets {
  private readonly spellings: string[];

  constructor(values: readonly string[]) {
    const all = values
      .filter(({ length }) => length >= SHORTEST_SECRET)
      .flatMap(spellingsOf)
      .flatMap(casesOf);
    this.spellings = [...new Set(all)].sort((a, b) => b.length - a.length);
  }

  readonly hide = (text: string): string =>
    this.spellings.reduce((rest, secret) => {
      let hidden = rest.replaceAll(secret, HIDDEN);
      // A message cuts a long value short, perhaps in the middle of a secret.
      for (
        let length = secret.length - 1;
        length >= SHORTEST_SECRET && /…|\.{3}/.test(hidden);
        length--
      ) {
        const start = secret.slice(0, length);
        hidden = hidden.replaceAll(`${start}…`, HIDDEN).replaceAll(`${start}...`, HIDDEN);
      }
      return hidden;
    }, text);

  /** Whether an address carries a key, which would then reach users' phones. */
  areIn(address: string): boolean {
    return this.spellings.some(
      (secret) =>
        secret.length >= SHORTEST_KEY && !/^https?:/.test(secret) && address.includes(secret),
    );
  }
}
