import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { launchApp } from './app';

/** Starts the app, spends a search, and opens its results. */
export async function openResults(criteria: unknown, kind = 'search') {
  await launchApp();
  const id = await require('@/store/search/runSearch').runSearch({ kind, criteria });
  act(() => router.push(`/results/${id}`));
  return id;
}
