import { KM_PER_MILE } from '@junkyard/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { phone } from '../support/fakes/phone';

export const SACRAMENTO = { lat: 38.582, lng: -121.494, label: 'Sacramento, CA', mode: 'manual' };

export function storeLocation(place, miles = 25) {
  const data = { place, radiusKm: miles * KM_PER_MILE };
  phone.storage.set('location', JSON.stringify({ version: 1, data }));
}

/** Nothing is laid out in a test, so this gives a view the size that a phone would. */
export async function layOut(testID: string, height: number) {
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height } };
  fireEvent(await screen.findByTestId(testID), 'layout', { nativeEvent });
}

export async function openMap(url = '/map') {
  await launchApp(url);
  await layOut('map-page', 700);
  await layOut('map-header', 70);
}
