import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { criteriaFor } from '@/utils/search/criteria';
import { press } from '../support/actions';
import { killApp, launchApp } from '../support/app';
import { dropTaskDefinitions } from '../support/fakes/backgroundTasks';
import { dropNotificationHooks, notificationSystem } from '../support/fakes/notifications';
import { CIVICS } from '../support/seed';

/** The running process's modules. */
export function app() {
  return {
    ...require('@/store/alerts/alertStore'),
    ...require('@/store/alerts/alertActions'),
    ...require('@/store/alerts/alertCheck'),
    ...require('@/store/paywall/entitlementStore'),
  };
}

export function storedAlerts() {
  return app().useAlertStore.getState().alerts;
}

export function endProcess() {
  killApp();
  dropNotificationHooks();
  dropTaskDefinitions();
}

/** A new process with no screen, as when the system wakes the app. */
export function startHeadless() {
  endProcess();
  require('@/store/alerts/alertEntry');
}

export async function openApp(url: string) {
  endProcess();
  const launching = launchApp(url);
  require('@/store/alerts/alertEntry');
  await launching;
}

export function allowNotifications() {
  notificationSystem.permission = 'granted';
}

/** Saves an alert for Honda Civic 1996–2000, with `change` made to those criteria. */
export function watch(id: string, change = {}, name = '') {
  const { yard_ids, ...choice } = change;
  return app().saveAlert(id, {
    name,
    criteria: criteriaFor({ ...CIVICS.vehicles[0], ...choice }, yard_ids),
  });
}

export async function downgrade() {
  const { changeTestStore, subscribedTo } = require('@/services/billing/local/testStore');
  await changeTestStore(() => subscribedTo(null));
  await app().refreshEntitlement();
}

/** Loads a yard's whole list, as its operator does. */
export function loadYard(server, yardId: string, listings: object[], as_of?: string) {
  return axios.put(
    `${server.url}/operator/yards/${yardId}/snapshot`,
    { listings, as_of, force: true },
    { headers: { Authorization: `Bearer ${server.operatorToken}` } },
  );
}

export async function saveInEditor() {
  await press('Save alert');
  await waitFor(() => expect(screen.queryAllByLabelText('Save alert').length).toBe(0));
}
