import { z } from 'zod';
import { aliasSchema, MAX_YARDS_PER_FILE, yardRecordSchema } from '../inventory/records';

export const MAX_REQUEST_BYTES = 64 * 1024 * 1024;

export const yardsRequestSchema = z.object({
  items: z.array(yardRecordSchema).max(MAX_YARDS_PER_FILE),
  force: z.boolean().optional(),
  dry_run: z.boolean().optional(),
});
export type YardsRequest = z.infer<typeof yardsRequestSchema>;

export const aliasRequestSchema = aliasSchema.extend({ dry_run: z.boolean().optional() });
export const aliasRemovalSchema = aliasRequestSchema.omit({ make: true, model: true });

export interface YardEntry {
  id: string;
  code: string | null;
  name: string;
  chain: string | null;
  address: string;
  timezone: string;
  active: boolean;
  inventory_updated_at: string | null;
}

export interface YardDirectory<Entry = YardEntry> {
  sample: boolean;
  items: Entry[];
}

export interface YardStatus extends YardEntry {
  cars: number;
  stale: boolean;
}
