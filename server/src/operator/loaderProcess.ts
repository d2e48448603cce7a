import { fork, type ChildProcess } from 'node:child_process';
import type { ImportResult } from '../inventory/snapshot';
import { LOADER_MODULE } from '../paths';
import type { SnapshotReceiver } from './receiveSnapshot';

/** After this long with no load, the process ends and gives back its memory. */
const IDLE_MS = 60_000;

export interface LoadRequest {
  id: number;
  yardId: string;
  body: Buffer;
}

/** What the server needs of an error to answer and log it. */
export type LoadFailure = Error & { code?: string; statusCode?: number };
export type LoadReply = { id: number } & ({ result: ImportResult } | { failure: LoadFailure });

/** Loads snapshots in a process of their own, so that no search waits for one. */
export class LoaderProcess {
  private child?: ChildProcess;
  private lastId = 0;
  private idleTimer?: NodeJS.Timeout;
  private readonly waiting = new Map<number, (reply: LoadReply) => void>();

  constructor(private readonly databaseUrl: string) {}

  readonly receive: SnapshotReceiver = async (yardId, body) => {
    clearTimeout(this.idleTimer);
    const request: LoadRequest = { id: ++this.lastId, yardId, body };
    const reply = await new Promise<LoadReply>((resolve) => {
      this.waiting.set(request.id, resolve);
      (this.child ??= this.start()).send(request);
    });
    this.waiting.delete(request.id);
    if (this.waiting.size === 0) this.idleTimer = setTimeout(() => this.stop(), IDLE_MS).unref();
    if ('failure' in reply) throw Object.assign(new Error(), reply.failure);
    return reply.result;
  };

  /** A load that is still under way is rolled back. */
  stop(): void {
    this.child?.kill('SIGKILL');
    this.child = undefined;
    const failure = new Error('The loading process ended');
    const { name, message, stack } = failure;
    for (const [id, answer] of this.waiting) answer({ id, failure: { name, message, stack } });
  }

  private start(): ChildProcess {
    const child = fork(LOADER_MODULE, {
      env: { ...process.env, DATABASE_URL: this.databaseUrl },
      serialization: 'advanced',
    });
    const onEnd = (): void => {
      if (this.child === child) this.stop();
    };
    return child
      .on('message', (reply: LoadReply) => this.waiting.get(reply.id)?.(reply))
      .on('error', onEnd)
      .on('exit', onEnd);
  }
}
