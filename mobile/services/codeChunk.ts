import { createStore, type StoreApi } from 'zustand';
import { ApiFailure } from '@/utils/failure';

export interface ChunkState<Code> {
  code: Code | null;
  /** Of the last attempt. It stays while the next is under way. */
  failure: ApiFailure | null;
}

export interface CodeChunk<Code> extends StoreApi<ChunkState<Code>> {
  load: () => void;
}

/**
 * Code that a browser downloads apart from the first screen's. Expo moves whatever two chunks both
 * import into the first download, so each large library belongs to one chunk alone.
 */
export function codeChunk<Code>(importCode: () => Promise<Code>): CodeChunk<Code> {
  const store = createStore<ChunkState<Code>>(() => ({ code: null, failure: null }));
  const load = (): void => {
    if (store.getState().code) return;
    importCode().then(
      (code) => store.setState({ code, failure: null }),
      () => store.setState({ failure: new ApiFailure('offline') }),
    );
  };
  return { ...store, load };
}
