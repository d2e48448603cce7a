import { useState } from 'react';
import type { PositionFailure } from '@/services/location/devicePosition';
import { locateDevice } from '@/store/location/locating';

interface DeviceLocator {
  /** Resolves to why it failed, or to null. */
  locate: () => Promise<PositionFailure | null>;
  locating: boolean;
  failure: PositionFailure | null;
  clearFailure: () => void;
}

export function useLocateDevice(earlierFailure?: PositionFailure): DeviceLocator {
  const [locating, setLocating] = useState(false);
  const [failure, setFailure] = useState(earlierFailure ?? null);
  const locate = async (): Promise<PositionFailure | null> => {
    setLocating(true);
    setFailure(null);
    const result = await locateDevice();
    setLocating(false);
    setFailure(result);
    return result;
  };
  return { locate, locating, failure, clearFailure: () => setFailure(null) };
}
