import type { Routing } from '@/services/routing';

/** Answers 850 m in 10 minutes on foot, and 1.2 km in 4 minutes by car. */
export function createFakeRouting(overrides: Partial<Routing> = {}): Routing {
  return {
    findRoute: async (from, to, mode) => ({
      distanceMeters: mode === 'walk' ? 850 : 1200,
      durationSeconds: mode === 'walk' ? 600 : 240,
      geometry: [
        [from.lng, from.lat],
        [to.lng, to.lat],
      ],
    }),
    ...overrides,
  };
}
