import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

const tokenFile = (dataFolder: string): string => join(dataFolder, 'operator-token');

/** The token of the setting, else the one that a server left in the data folder. */
export async function findOperatorToken(dataFolder: string): Promise<string | undefined> {
  const set = process.env.JUNKYARD_OPERATOR_TOKEN?.trim();
  if (set) return set;
  if (!existsSync(tokenFile(dataFolder))) return undefined;
  return (await readFile(tokenFile(dataFolder), 'utf8')).trim() || undefined;
}

export async function ensureOperatorToken(dataFolder: string): Promise<string> {
  const found = await findOperatorToken(dataFolder);
  if (found) return found;
  const token = randomBytes(32).toString('base64url');
  await mkdir(dataFolder, { recursive: true, mode: 0o700 });
  await writeFile(tokenFile(dataFolder), `${token}\n`, { mode: 0o600 });
  return token;
}
