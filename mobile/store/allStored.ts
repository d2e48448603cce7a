// A store starts to read when it is imported, and a route is imported only when it is opened. So
// each stored store is listed here, or its screen would first be drawn as if nothing were stored.
import '@/store/alerts/alertStore';
import '@/store/paywall/entitlementStore';
import '@/store/location/locationStore';
import '@/store/myCars/myCarStore';
import '@/store/search/nameStore';
import '@/store/bookmarks/bookmarkStore';
import '@/store/search/searchFormStore';
import '@/store/search/searchStore';
import '@/store/settings/settingsStore';
import '@/store/location/yardStore';
