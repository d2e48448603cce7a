import type { Generation } from '@junkyard/contract';
import { loadCatalogue } from '../catalogue';
import { once } from '../once';
import { listCodes, type CodedGeneration } from './codes';
import { createGenerationFinder } from './finder';
import { readHistories } from './histories';

const histories = once(() => readHistories());
const finder = once(() => createGenerationFinder(loadCatalogue(), histories()));

/** A model's generations, oldest first, or none when they are not known. Do not change them. */
export function generationsOf(make?: string | null, model?: string | null): Generation[] {
  return finder()(make, model);
}

export function codedGenerations(): CodedGeneration[] {
  return histories().flatMap(listCodes);
}
