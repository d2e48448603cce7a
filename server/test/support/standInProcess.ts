// Jest, Vitest and Playwright all load this file, so it uses Node's own modules and nothing else.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { request } from 'node:http';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';

export interface StandInOptions {
  /** The generated sample of about 50,000 cars, in place of the small seed. */
  sample?: boolean;
  /** The small seed, reported by `/yards` as sample data. */
  labelAsSample?: boolean;
  /** No yards at all. */
  empty?: boolean;
  webFolder?: string;
}

export interface Switches {
  delayMs?: number;
  failure?: '500' | '400' | 'malformed' | 'cut' | 'hang';
  /** This many of the next calls that carry a token get a 401. */
  unauthorized?: number;
  /** The one route that the switches above apply to, such as `/vehicles`. By default, all. */
  path?: string;
  /** Shifts the `Date` header, and the day that `PUT /usage` takes for today. */
  clockOffsetMs?: number;
}

export interface SeenRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  body?: unknown;
  /** Absent until it is answered. */
  status?: number;
}

export interface StandInYard {
  name: string;
  lat: number;
  lng: number;
  address?: string;
  chain?: string;
  timezone?: string;
  phone?: string;
  hours?: string;
  website?: string;
  active?: boolean;
}

export interface StandInCar {
  year: number;
  make?: string;
  model?: string;
  trim?: string;
  color?: string;
  vin?: string;
  row_label?: string;
  stock_number?: string;
  engine?: string;
  transmission?: string;
  image_url?: string;
  /** The yard's date, as YYYY-MM-DD or as an age in days. With neither it is first seen today. */
  added_on?: string;
  age?: number;
}

export interface StandIn {
  url: string;
  operatorToken: string;
  stop(): Promise<void>;
  /** Restores the seed with the same ids, and clears the switches, the requests and usage. */
  reset(): Promise<void>;
  /** Replaces all the switches, so `{}` turns them off. */
  setSwitches(switches: Switches): Promise<void>;
  /** Adds a yard, or updates the one of that name. Gives its id. */
  addYard(yard: StandInYard): Promise<string>;
  /** Adds arrivals, and gives their ids. */
  addVehicles(yardName: string, cars: StandInCar[]): Promise<string[]>;
  removeVehicle(id: string): Promise<void>;
  /** The calls of the API since the last reset, in order of arrival. */
  requests(): Promise<SeenRequest[]>;
}

const ENTRY = join('server', 'test', 'standIn', 'main.ts');

function projectRoot(folder = process.cwd()): string {
  if (existsSync(join(folder, ENTRY))) return folder;
  if (dirname(folder) === folder) throw new Error('Run the tests from inside the project.');
  return projectRoot(dirname(folder));
}

function control<Result>(url: string, name: string, ...values: unknown[]): Promise<Result> {
  return new Promise((resolve, reject) => {
    const options = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      agent: false,
    };
    request(`${url}/stand-in/${name}`, options, (response) => {
      let text = '';
      response.setEncoding('utf8').on('data', (chunk) => (text += chunk));
      response.on('end', () => {
        const { result, failure } = JSON.parse(text);
        if (failure || response.statusCode !== 200) reject(new Error(failure ?? text));
        else resolve(result);
      });
    })
      .on('error', reject)
      .end(JSON.stringify(values));
  });
}

/** Starts the real server, with the web build, on an in-memory database and a free port. */
export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  // The process is short-lived, so optimising its WebAssembly would cost more than it saves.
  const flags = ['--liftoff-only', '--import', 'tsx'];
  const child = spawn(process.execPath, [...flags, ENTRY, JSON.stringify(options)], {
    cwd: projectRoot(),
    env: { ...process.env, NODE_OPTIONS: '' },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const ended = new Promise<void>((resolve) => child.once('close', () => resolve()));
  const { url, operatorToken } = await new Promise<StandIn>((resolve, reject) => {
    createInterface(child.stdout).once('line', (line) => resolve(JSON.parse(line)));
    void ended.then(() => reject(new Error('The stand-in ended before it was ready.')));
  });
  return {
    url,
    operatorToken,
    stop() {
      child.stdin.end();
      return ended;
    },
    reset: () => control(url, 'reset'),
    setSwitches: (switches) => control(url, 'setSwitches', switches),
    addYard: (yard) => control(url, 'addYard', yard),
    addVehicles: (yardName, cars) => control(url, 'addVehicles', yardName, cars),
    removeVehicle: (id) => control(url, 'removeVehicle', id),
    requests: () => control(url, 'requests'),
  };
}
