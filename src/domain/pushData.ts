import * as v from 'valibot';

const pushDataSchema = v.variant('type', [
  v.object({ type: v.literal('recommendation'), placeId: v.string() }),
  v.object({ type: v.literal('like_in'), placeId: v.string() }),
  v.object({ type: v.literal('friend_request') }),
]);

type PushData = v.InferOutput<typeof pushDataSchema>;

/** Returns null for `data` that this build does not know. */
export function parsePushData(data: unknown): PushData | null {
  return v.is(pushDataSchema, data) ? data : null;
}

/** Whether the open app announces the same event with a toast of its own. */
export function hasInAppNotice(data: unknown): boolean {
  const type = parsePushData(data)?.type;
  return type === 'recommendation' || type === 'friend_request';
}
