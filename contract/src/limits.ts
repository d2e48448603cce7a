export const PAGE_SIZE = 50;
export const MAX_YARD_IDS = 200;
export const MAX_VEHICLE_IDS = 100;
/** Entries of `any_of`. */
export const MAX_CHOICES = 5;
export const MIN_VIN_PREFIX = 3;
export const MAX_VIN_PREFIX = 11;
export const MAX_NAME_LENGTH = 100;
export const MAX_TYPED_LENGTH = 120;

/** The first year that the search form offers. Older ones are found with no first year. */
export const FIRST_SEARCH_YEAR = 1950;
