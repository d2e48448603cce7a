import { constants, getPriority, setPriority } from 'node:os';

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Lowers this process's priority, since it may share its cores with a server that users wait for. */
export function giveWayToSearches(): void {
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
}
