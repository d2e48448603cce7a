import { createStore, type StoreApi } from 'zustand';
import { ApiFailure } from '@/utils/failure';

/** Metro's own script loader. It runs each script once, and tries a failed one again. */
declare const __loadBundleAsync: (path: string) => Promise<void>;

export interface ChunkState<Code> {
  code: Code | null;
  /** Of the last attempt. It stays while the next is under way. */
  failure: ApiFailure | null;
}

export interface CodeChunk<Code> extends StoreApi<ChunkState<Code>> {
  load: () => void;
}

/** What the chunks share must be there before any of them runs. See scripts/packWeb.js. */
async function loadSharedCode(): Promise<void> {
  const path = document.querySelector<HTMLDataElement>('#shared-code')?.value;
  if (path) await __loadBundleAsync(path);
}

/** Code that a browser downloads apart from the first screen's. */
export function codeChunk<Code>(importCode: () => Promise<Code>): CodeChunk<Code> {
  const store = createStore<ChunkState<Code>>(() => ({ code: null, failure: null }));
  const load = (): void => {
    if (store.getState().code) return;
    loadSharedCode()
      .then(importCode)
      .then(
        (code) => store.setState({ code, failure: null }),
        () => store.setState({ failure: new ApiFailure('offline') }),
      );
  };
  return { ...store, load };
}
