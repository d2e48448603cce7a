import { screen, waitFor } from '@testing-library/react-native';
import { pick, press } from '../support/actions';
import { app, openApp, saveInEditor, storedAlerts } from '../alerts/support';
import { returnToForeground } from '../support/app';
import { notificationSystem } from '../support/fakes/notifications';
import { CIVIC, CIVIC_AT_A, YARD_A, YARD_B } from '../support/seed';
import { withStandIn } from '../support/server';

async function createCivicAlertAtYardA() {
  await openApp('/alerts');
  await press('New alert');
  await pick('Make', 'Honda');
  await pick('Model', 'Civic');
  await pick('From year', '1996');
  await pick('To year', '2000');
  await pick('Yards', YARD_A);
  await saveInEditor();
  await screen.findByRole('switch', { name: /^1996–2000 Honda Civic/, checked: true });
}

/** Brings the app to the front, and waits for the check that this starts. */
async function runCheck() {
  const before = storedAlerts()[0].last_checked_at;
  await returnToForeground();
  await waitFor(() => {
    expect(storedAlerts()[0].last_checked_at).not.toBe(before);
    expect(app().useAlertStore.getState().outbox).toEqual([]);
  });
}

export function alertChecks() {
  const server = withStandIn();

  test('4. New alert opens the Paywall for a free user with 1 alert, and the editor after a purchase', async () => {
    await createCivicAlertAtYardA();
    await press('New alert');
    await screen.findByRole('button', { name: /^Buy for/ });
    expect(screen.queryByLabelText('Save alert')).toBeNull();
    await press(/^Buy for/);
    expect(await screen.findByRole('heading', { name: 'New alert' })).toBeOnTheScreen();
  });

  test("5. A matching vehicle at the alert's yard fires one notification, and no duplicate", async () => {
    await createCivicAlertAtYardA();
    await server.addVehicles(YARD_A, [CIVIC]);
    await runCheck();
    expect(notificationSystem.presented).toEqual([CIVIC_AT_A]);
    await runCheck();
    expect(notificationSystem.presented).toEqual([CIVIC_AT_A]);
  });

  test('6. A matching vehicle at another yard fires no notification', async () => {
    await createCivicAlertAtYardA();
    await server.addVehicles(YARD_B, [CIVIC]);
    await runCheck();
    expect(notificationSystem.permission).toBe('granted');
    expect(notificationSystem.presented).toEqual([]);
  });
}
