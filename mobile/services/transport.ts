import { errorReplySchema } from '@junkyard/contract';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from '@junkyard/contract/zod';
import { ApiFailure } from '@/utils/failure';
import { noteServerTime } from './clock';
import { addressToShow, apiAddress } from './config';

const DEADLINE_MS = 10_000;

const client = axios.create({ timeout: DEADLINE_MS, validateStatus: null });

function readReply<Reply>(response: AxiosResponse<unknown>, schema: z.ZodMiniType<Reply>): Reply {
  const { status, data } = response;
  if (status >= 500) throw new ApiFailure('offline', undefined, status);
  if (status >= 400) {
    const message = errorReplySchema.safeParse(data).data?.error.message;
    throw new ApiFailure(
      'rejected',
      message ?? `The server refused the request (${status}).`,
      status,
    );
  }
  const reply = schema.safeParse(data);
  if (!reply.success) throw new ApiFailure('malformed', undefined, status);
  // Only now: a Wi-Fi sign-in page also sends a date, and it need not be right.
  noteServerTime(Date.parse(String(response.headers.date)));
  return reply.data;
}

/** One request, with its answer checked. Every way to fail is an `ApiFailure`. */
export async function exchange<Reply>(
  request: AxiosRequestConfig,
  schema: z.ZodMiniType<Reply>,
): Promise<Reply> {
  const response = await client
    .request<unknown>({ ...request, baseURL: apiAddress() })
    .catch((error: unknown) => {
      if (axios.isCancel(error)) throw new ApiFailure('cancelled');
      throw Object.assign(new ApiFailure('offline'), { triedAddress: addressToShow() });
    });
  return readReply(response, schema);
}
