/** Shorter values are store numbers and the like. Hiding them would garble every message. */
const SHORTEST_SECRET = 4;
/** Messages cut long values short, so a piece of a secret is hidden too. */
const SHORTEST_PIECE = 8;

/** The values that a feed takes from the environment. */
export class Secrets {
  private readonly pieces: string[];

  constructor(private readonly values: readonly string[]) {
    const spellings = values
      .filter(({ length }) => length >= SHORTEST_SECRET)
      .flatMap((value) => [
        value,
        encodeURIComponent(value),
        new URLSearchParams([['', value]]).toString().slice(1),
      ]);
    this.pieces = [...new Set(spellings)].flatMap((spelling) =>
      Array.from({ length: Math.max(1, spelling.length - SHORTEST_PIECE + 1) }, (_, at) =>
        spelling.slice(at, at + SHORTEST_PIECE),
      ),
    );
  }

  readonly hide = (text: string): string => {
    const isHidden = new Uint8Array(text.length);
    for (const piece of this.pieces) {
      for (let at = text.indexOf(piece); at >= 0; at = text.indexOf(piece, at + 1)) {
        isHidden.fill(1, at, at + piece.length);
      }
    }
    return text.replace(/[^]/g, (character, at: number) =>
      !isHidden[at] ? character : isHidden[at - 1] ? '' : '***',
    );
  };

  /** Whether an address carries a secret, which would then reach users' phones. */
  areIn(address: string): boolean {
    return this.values.some(
      (value) =>
        value.length >= SHORTEST_PIECE &&
        !URL.canParse(value) &&
        (address.includes(value) || address.includes(encodeURIComponent(value))),
    );
  }
}
