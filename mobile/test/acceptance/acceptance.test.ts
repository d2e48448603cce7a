import { alertChecks } from './alerts';
import { limitChecks } from './limits';
import { mapChecks } from './map';
import { savedChecks } from './saved';

describe('Acceptance checks', () => {
  describe('Limits', limitChecks);
  describe('Alerts', alertChecks);
  describe('Saved', savedChecks);
  describe('Map', mapChecks);
});
