import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { watchConnection } from '@/services/connection';
import { onForeground } from '@/services/foreground';

/** Tells react-query of foreground and reconnection, for the queries that opt in to them. */
export function useQueryTriggers(): void {
  useEffect(() => onForeground(() => focusManager.onFocus()), []);
  useEffect(() => watchConnection((offline) => onlineManager.setOnline(!offline)), []);
}
