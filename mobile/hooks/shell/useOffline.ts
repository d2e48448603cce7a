import { useEffect, useState } from 'react';
import { watchConnection } from '@/services/connection';

/** Whether the phone says that it has no connection. */
export function useOffline(): boolean {
  const [offline, setOffline] = useState(false);
  useEffect(() => watchConnection(setOffline), []);
  return offline;
}
