// A phone moves its screen reader between screens by itself. A browser's side is in the twin file.

/** Names the page after the screen in front, and gives that screen the keyboard's focus. */
export const enterScreen: (heading: unknown, title: string) => void = () => undefined;

/** If the focused control has just gone, focuses this one, or else the screen in front. */
export const catchFocus: (control?: unknown) => void = () => undefined;
