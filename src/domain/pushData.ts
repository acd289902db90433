import { z } from 'zod';

const pushDataSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('recommendation'),
    placeId: z.string(),
    recommendationId: z.string(),
  }),
  z.object({ type: z.literal('like_in'), placeId: z.string() }),
  z.object({ type: z.literal('friend_request') }),
]);

export type PushData = z.infer<typeof pushDataSchema>;

/** Returns null for `data` that this build does not know. */
export function parsePushData(data: unknown): PushData | null {
  return pushDataSchema.safeParse(data).data ?? null;
}

/** Whether the open app announces the same event with a toast of its own. */
export function hasInAppNotice(data: unknown): boolean {
  const type = parsePushData(data)?.type;
  return type === 'recommendation' || type === 'friend_request';
}
