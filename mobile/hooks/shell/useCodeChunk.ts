import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ChunkState, CodeChunk } from '@/services/codeChunk';
import { useOffline } from './useOffline';

/** Loads the chunk, and tries again whenever the connection changes. */
export function useCodeChunk<Code>(chunk: CodeChunk<Code>): ChunkState<Code> {
  const offline = useOffline();
  useEffect(() => chunk.load(), [chunk, offline]);
  return useStore(chunk);
}
