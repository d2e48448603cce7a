import type { Generation } from '@junkyard/contract';
import { loadCatalogue } from '../catalogue';
import { createGenerationFinder, type GenerationFinder } from './finder';
import { readHistories } from './histories';

let find: GenerationFinder | undefined;

/** A model's generations, oldest first, or none when they are not known. Do not change them. */
export function generationsOf(make?: string | null, model?: string | null): Generation[] {
  find ??= createGenerationFinder(loadCatalogue(), readHistories());
  return find(make, model);
}
