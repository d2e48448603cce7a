import * as z from '@junkyard/contract/zod';

export const instantSchema = z.iso.datetime();
export const countSchema = z.int().check(z.nonnegative());
export const latitudeSchema = z.number().check(z.gte(-90), z.lte(90));
export const longitudeSchema = z.number().check(z.gte(-180), z.lte(180));

export function listOf<Item extends z.ZodMiniType>(
  item: Item,
): z.ZodMiniObject<{ items: z.ZodMiniArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export const errorReplySchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
