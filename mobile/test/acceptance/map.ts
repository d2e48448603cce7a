import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { layOut, openMap, SACRAMENTO, storeLocation } from '../map/openMap';
import { press } from '../support/actions';
import { withStandIn } from '../support/server';

const HIDDEN_TOO = { includeHiddenElements: true };
const STOP_AT_100_MILES = 24;

async function openMapAt25Miles() {
  storeLocation(SACRAMENTO, 25);
  await openMap();
  await layOut('outline-map', 400);
}

function spotOf(element) {
  const { left, top } = StyleSheet.flatten(element.props.style) ?? {};
  return left === undefined ? spotOf(element.parent) : { x: left, y: top };
}

/** The drawn circle's radius, measured against a pin at a known distance from its centre. */
function circleMiles(pin: RegExp, pinMiles: number) {
  const centre = spotOf(screen.getByTestId('origin-dot', HIDDEN_TOO));
  const fromCentre = ({ x, y }) => Math.hypot(x - centre.x, y - centre.y);
  // While the slider moves it is a round view, and at rest an outline.
  const { d, style } = screen.getByTestId('radius-circle', HIDDEN_TOO).props;
  const { left, top, width } = StyleSheet.flatten(style) ?? {};
  const [x, y] = d ? d.match(/-?[\d.]+/g).map(Number) : [left + width / 2, top];
  return (pinMiles * fromCentre({ x, y })) / fromCentre(spotOf(screen.getByLabelText(pin)));
}

export function mapChecks() {
  withStandIn();

  test('8. the slider moves the circle, the yard count and the vehicle count', async () => {
    await openMapAt25Miles();
    await screen.findByText('2 yards · 130 matching vehicles in range');
    expect(circleMiles(/^Pin: Oak Hollow/, 20) / 25).toBeCloseTo(1, 1);
    fireEvent(screen.getByTestId('radius-track', HIDDEN_TOO), 'valueChange', STOP_AT_100_MILES);
    await waitFor(() =>
      expect(circleMiles(/^Pin: 2 yards, 6 matches/, 60) / 100).toBeCloseTo(1, 1),
    );
    expect(screen.getByText('4 yards · 136 matching vehicles in range')).toBeVisible();
  });

  test("9. a pin's View inventory lists only that yard's vehicles, newest first", async () => {
    await openMapAt25Miles();
    await press(/^Pin: Oak Hollow/);
    await press('View inventory');
    await screen.findByText('4 vehicles');
    const cards = await screen.findAllByTestId('vehicle-card');
    expect(cards.map(({ props }) => props.accessibilityLabel)).toEqual(
      ['1997 Honda Civic', '2005 GMC Sierra', '1999 Honda Civic', '1992 Mazda'].map((car) =>
        expect.stringMatching(`^${car}.*Oak Hollow`),
      ),
    );
  });
}
