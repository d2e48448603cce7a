import { usageCountSchema, type UsageReport } from '@junkyard/contract';
import { deviceKey } from '@/services/limits/deviceKey';
import { callApi } from '@/services/http';

/** Resolves to the higher of `count` and what the server holds for this device and day. */
export async function putUsage(day: string, count: number): Promise<number> {
  const body: UsageReport = { device_key: await deviceKey(), day, count };
  return (await callApi({ method: 'PUT', path: '/usage', body, schema: usageCountSchema })).count;
}
