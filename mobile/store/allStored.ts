// A store starts to read when it is imported, and a route is imported only when it is opened. So
// each stored store is listed here, or its screen would first be drawn as if nothing were stored.
import './alertStore';
import './entitlementStore';
import './locationStore';
import './nameStore';
import './savedStore';
import './searchFormStore';
import './searchStore';
import './settingsStore';
import './yardStore';
