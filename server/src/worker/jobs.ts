import type { Database } from '../db/tables';
import { removeAlias, saveAlias, saveAliases } from '../inventory/aliases';
import { receiveSnapshot } from '../operator/receiveSnapshot';
import { fillWithSample } from '../sample';

/** The work that is too long for the thread that answers searches. */
const JOBS = {
  receiveSnapshot,
  saveAlias,
  saveAliases,
  removeAlias,
  fillWithSample,
};

type Jobs = typeof JOBS;
type ValuesOf<Job> = Job extends (db: Database, ...values: infer Values) => unknown
  ? Values
  : never;
type ResultOf<Job> = Job extends (...values: never[]) => Promise<infer Result> ? Result : never;

export type RunJob = <Name extends keyof Jobs>(
  name: Name,
  ...values: ValuesOf<Jobs[Name]>
) => Promise<ResultOf<Jobs[Name]>>;

/** Runs jobs on the thread that calls it. */
export const jobsOn =
  (db: Database): RunJob =>
  (name, ...values) =>
    Reflect.apply(JOBS[name], undefined, [db, ...values]) as Promise<never>;
