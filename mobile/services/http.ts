import { moveNearToHeader } from '@junkyard/contract';
import type * as z from '@junkyard/contract/zod';
import { ApiFailure } from '@/utils/failure';
import { isDeviceOffline } from './connection';
import { replaceToken, sessionToken } from './session';
import { exchange } from './transport';

interface ApiCall<Reply> {
  path: string;
  schema: z.ZodMiniType<Reply>;
  method?: 'GET' | 'POST' | 'PUT';
  params?: Record<string, string>;
  body?: unknown;
  signal?: AbortSignal;
}

/** A signed-in request. On a 401 it signs in again, once, and retries. */
export async function callApi<Reply>(call: ApiCall<Reply>): Promise<Reply> {
  if (await isDeviceOffline()) throw new ApiFailure('offline');
  const { path, schema, body, ...request } = call;
  const { params, headers } = moveNearToHeader(call.params);
  const sendWith = (token: string): Promise<Reply> =>
    exchange(
      {
        ...request,
        url: path,
        params,
        data: body,
        headers: { ...headers, Authorization: `Bearer ${token}` },
      },
      schema,
    );
  const token = await sessionToken();
  try {
    return await sendWith(token);
  } catch (error) {
    if (!(error instanceof ApiFailure) || error.status !== 401) throw error;
    return sendWith(await replaceToken(token));
  }
}
