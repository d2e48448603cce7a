import { normalizeIP } from '@fastify/rate-limit';
import { usageCountSchema, usageReportSchema } from '@junkyard/contract';
import { z } from 'zod';
import { NewCountLimits } from '../../usage/allowance';
import { isRecentDay } from '../../usage/counts';
import { bearerToken } from '../access';
import { HttpError } from '../errors';
import type { Routes } from '../routeContext';

export const usageRoutes: Routes = (app, { usage, now }, done) => {
  const limits = new NewCountLimits();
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
    async (request, reply) => {
      const report = request.body;
      const days = await usage.ofDevice(report.device_key);
      const stored = days.find(({ day }) => day === report.day)?.count ?? 0;
      if (report.count <= stored) return { count: stored };
      if (stored === 0) {
        const caller = { token: bearerToken(request), address: normalizeIP(request.ip) };
        const waitMs = limits.admit({ ...caller, isReturning: days.length > 0 }, now());
        if (waitMs > 0) {
          reply.header('retry-after', Math.ceil(waitMs / 1000));
          throw new HttpError(429, 'Too many new counts from this token or address.');
        }
      }
      await usage.raise(report);
      return { count: report.count };
    },
  );
  done();
};
