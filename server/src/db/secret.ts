import { randomBytes } from 'node:crypto';
import type { Database } from './tables';

const NAME = 'signing_secret';

/** Made by the first server to start on a database, and shared by all that follow. */
export async function signingSecret(db: Database): Promise<string> {
  const { value } = await db
    .insertInto('settings')
    .values({ name: NAME, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: NAME }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
