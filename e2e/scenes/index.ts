import { ALERT_TOURS } from './alerts';
import { LOCATION_TOURS } from './location';
import { MAP_TOURS } from './map';
import { MY_CAR_TOURS } from './myCars';
import { PREMIUM_TOURS } from './premium';
import { RESULT_TOURS } from './results';
import { SEARCH_TOURS } from './search';

/** Every screen, sheet, dialog and state of the app. Give each new one a scene. */
export const TOURS = {
  ...SEARCH_TOURS,
  ...MY_CAR_TOURS,
  ...LOCATION_TOURS,
  ...RESULT_TOURS,
  ...MAP_TOURS,
  ...ALERT_TOURS,
  ...PREMIUM_TOURS,
};
