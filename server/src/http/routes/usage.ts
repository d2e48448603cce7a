import { usageCountSchema, usageReportSchema } from '@junkyard/contract';
import { z } from 'zod';
import { isRecentDay, raiseUsage } from '../../db/usage';
import type { Routes } from '../routeContext';

export const usageRoutes: Routes = (app, { db, now }, done) => {
  const recentReport = usageReportSchema.check(
    z.refine(({ day }) => isRecentDay(day, now()), {
      path: ['day'],
      message: "must be within two days of the server's date",
    }),
  );

  app.put(
    '/usage',
    {
      schema: {
        summary: "Mirror a device's count of searches for a day; the higher count wins",
        body: recentReport,
        response: { 200: usageCountSchema },
      },
    },
    async ({ body }) => ({ count: await raiseUsage(db, body) }),
  );
  done();
};
