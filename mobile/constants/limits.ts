export const FREE_SEARCHES_PER_DAY = 5;
export const FREE_ALERTS = 1;
