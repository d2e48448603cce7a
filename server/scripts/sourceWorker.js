// Starts the worker thread from source, since a thread does not inherit tsx from its process.
import { register } from 'tsx/esm/api';

register();
await import(new URL('../src/worker.ts', import.meta.url).href);
