import { roundPoint, type Point } from '@junkyard/contract';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { waitAtMost } from '@/utils/waitAtMost';

const FIX_WAIT_MS = 10_000;
const RECENT_MS = 5 * 60_000;

/** `blocked` is denied for good: only the system's settings can undo it. */
export type PositionFailure = 'denied' | 'blocked' | 'servicesOff' | 'noFix';

export interface DevicePosition {
  point: Point;
  approximate: boolean;
}

export type PositionOutcome = DevicePosition | { failure: PositionFailure };

/** In a browser, expo-location accepts a cached position of any age unless it is told otherwise. */
const FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, maximumAge: RECENT_MS };

/** The library has no timeout of its own, and a fix may never come. */
function awaitFix(mayPrompt: boolean): Promise<Location.LocationObject | null> {
  // Android offers its "Location Accuracy" setting in a dialog unless it is told not to.
  const options = { ...FIX_OPTIONS, mayShowUserSettingsDialog: mayPrompt };
  const fix = Location.getLastKnownPositionAsync({ maxAge: RECENT_MS }).then(
    (recent) => recent ?? Location.getCurrentPositionAsync(options),
  );
  return waitAtMost(FIX_WAIT_MS, fix);
}

async function findPosition(mayPrompt: boolean): Promise<PositionOutcome> {
  // First, because iOS reports a denial when services are off.
  if (!(await Location.hasServicesEnabledAsync())) return { failure: 'servicesOff' };
  const permission = await (mayPrompt
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (permission.status !== Location.PermissionStatus.GRANTED) {
    // A browser never asks twice, whatever `canAskAgain` says.
    return { failure: permission.canAskAgain && Platform.OS !== 'web' ? 'denied' : 'blocked' };
  }
  const fix = await awaitFix(mayPrompt);
  if (!fix) return { failure: 'noFix' };
  return {
    point: roundPoint({ lat: fix.coords.latitude, lng: fix.coords.longitude }),
    approximate:
      permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse',
  };
}

const noFix = (): PositionOutcome => ({ failure: 'noFix' });

/** Asks for permission if need be. Never throws. */
export function askForPosition(): Promise<PositionOutcome> {
  return findPosition(true).catch(noFix);
}

/** The same, with no prompt: for keeping up with a phone that has moved. */
export function peekAtPosition(): Promise<PositionOutcome> {
  return findPosition(false).catch(noFix);
}
