import { Worker } from 'node:worker_threads';
import type { DatabaseLocation } from '../db/open';
import { WORKER_MODULE } from '../paths';
import type { Call, Crash, Failure, Operation, Reply } from './messages';

/** PostgreSQL's code for a crash, which requests answer with a 503. */
const CRASH_CODE = '57P02';
/** V8 lets garbage pile up in proportion to these, and twice as high from 2,048 MB. */
const HEAP = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 2000 };

/** A snapshot's bytes are moved to the thread and not copied, unless they share their memory. */
const movable = (values: unknown[]): ArrayBuffer[] =>
  values.flatMap((value) =>
    value instanceof Uint8Array && value.length === value.buffer.byteLength
      ? [value.buffer as ArrayBuffer]
      : [],
  );

/** The thread of `worker.ts`. Once it has ended, each call fails with the cause. */
export class WorkerThread {
  private readonly worker: Worker;
  private readonly waiting = new Map<number, (reply: Reply) => void>();
  private lastId = 0;
  private reason?: string;
  hasEnded = false;

  constructor(location: DatabaseLocation) {
    this.worker = new Worker(WORKER_MODULE, { workerData: location, resourceLimits: HEAP })
      .on('message', (message: Reply | Crash) => {
        if ('id' in message) this.waiting.get(message.id)?.(message);
        else this.reason ??= message.reason;
      })
      .on('error', ({ message }) => (this.reason ??= message))
      .on('exit', () => {
        this.hasEnded = true;
        for (const [id, answer] of this.waiting) answer({ id, failure: this.failure() });
      });
  }

  async call(operation: Operation, ...values: unknown[]): Promise<unknown> {
    const call: Call = { id: ++this.lastId, operation, values };
    const reply = await new Promise<Reply>((resolve) => {
      this.waiting.set(call.id, resolve);
      if (this.hasEnded) resolve({ id: call.id, failure: this.failure() });
      else this.worker.postMessage(call, movable(values));
    });
    this.waiting.delete(call.id);
    if ('failure' in reply) throw Object.assign(new Error(), reply.failure);
    return reply.result;
  }

  /** Ends it whatever it is doing. A transaction that is under way is rolled back. */
  async stop(): Promise<void> {
    await this.worker.terminate();
  }

  private failure(): Failure {
    return { name: 'Error', message: this.reason ?? 'the server is stopping', code: CRASH_CODE };
  }
}
