import { sessionSchema } from '@junkyard/contract';
import { singleFlight } from '@/utils/singleFlight';
import { readSecret, writeSecret } from './secureStorage';
import { exchange } from './transport';

const TOKEN_KEY = 'session.token';

let token: string | null = null;

// Nothing belongs to an anonymous id, so a storage fault costs one more sign-in and no more.
const signIn = singleFlight(async () => {
  const session = await exchange(
    { method: 'POST', url: '/auth/anonymous', data: {} },
    sessionSchema,
  );
  token = session.token;
  await writeSecret(TOKEN_KEY, token).catch(() => undefined);
  return session.token;
});

const restoreOrSignIn = singleFlight(async () => {
  token ??= await readSecret(TOKEN_KEY).catch(() => null);
  return token ?? signIn();
});

export async function sessionToken(): Promise<string> {
  return token ?? restoreOrSignIn();
}

/** A token to use in place of one that the server refused. */
export async function replaceToken(refused: string): Promise<string> {
  return token !== null && token !== refused ? token : signIn();
}
