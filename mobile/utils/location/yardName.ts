import type { Yard } from '@junkyard/contract';

const squeezed = (name: string): string => name.toLowerCase().replace(/[^a-z0-9]/g, '');

/** "Pull-N-Save Boise". Chains name their yards for towns, and "Boise" alone reads as one. */
export function yardName({ name, chain }: Pick<Yard, 'name' | 'chain'>): string {
  return !chain || squeezed(name).includes(squeezed(chain)) ? name : `${chain} ${name}`;
}
