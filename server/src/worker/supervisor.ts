import type { DatabaseLocation } from '../db/open';
import type { RunJob } from './jobs';
import { WorkerThread } from './thread';

/** Starts a thread when one is needed, and so replaces one that has crashed. */
export class Supervisor {
  private latest?: WorkerThread;
  private isStopped = false;

  constructor(
    private readonly location: DatabaseLocation,
    private readonly onRestart?: (thread: WorkerThread) => void,
  ) {}

  get thread(): WorkerThread {
    if (this.latest?.hasEnded && !this.isStopped) {
      this.latest = new WorkerThread(this.location);
      this.onRestart?.(this.latest);
    }
    return (this.latest ??= new WorkerThread(this.location));
  }

  readonly runJob: RunJob = (name, ...values) =>
    this.thread.call('runJob', name, ...values) as Promise<never>;

  /** Lets the thread close its database. One that has crashed has nothing to close. */
  async end(): Promise<void> {
    this.isStopped = true;
    await Promise.allSettled([this.latest?.call('end')]);
    await this.stop();
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.latest?.stop();
  }
}
