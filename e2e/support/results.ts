import type { Page } from '@playwright/test';
import { searchFor } from './actions';

export const checkbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true });

export const searchForSeveral = (page: Page) => searchFor(page, '96-00 civic, 99-06 silverado');
