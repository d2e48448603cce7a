import type { Page } from '@playwright/test';

const ANY = { make: null, model: null, year_from: null, year_to: null, yard_ids: [] };
const NO_FILTERS = {
  yard_ids: [],
  make: null,
  model: null,
  color: null,
  added_within_days: null,
  max_distance: null,
  hide_related: false,
  sort: 'newest',
};

/** Opens the results of a search that this browser ran before it was closed. */
export async function reopenSearch(page: Page, criteria = {}, record = {}, origin = '') {
  const search = {
    id: 'earlier',
    kind: 'search',
    criteria: { ...ANY, related: false, ...criteria },
    filters: NO_FILTERS,
    started_at: Date.now(),
    head_seq: 0,
    seen_seq: null,
    ...record,
  };
  await page.addInitScript(
    (text) => localStorage.setItem('searches', localStorage.getItem('searches') ?? text),
    JSON.stringify({ version: 1, data: { searches: [search], spent: {} } }),
  );
  await page.goto(`${origin}/results/earlier`);
}
