import type { Client, MethodResponse } from 'openapi-fetch';

import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];

type JsonResponse<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : never;

export type AuthSession = JsonResponse<paths['/auth/session']['post']>;
export type Me = JsonResponse<paths['/me']['get']>;
export type Friendship = JsonResponse<paths['/friendships']['get']>[number];
export type Friend = Friendship['user'];
export type Category = JsonResponse<paths['/categories']['get']>[number];
export type Place = JsonResponse<paths['/places/batch-get']['post']>[number];
export type LikeIn = Place['likeIns'][number];
export type Recommendation = JsonResponse<paths['/recommendations']['get']>[number];
export type PublicUser = Recommendation['sender'];
export type ProviderPlace = JsonResponse<paths['/geo/search']['get']>['results'][number];
export type City = JsonResponse<paths['/geo/cities']['get']>[number];
// `openapi-fetch` widens the schema's `[lng, lat]` tuples to arrays.
export type Route = MethodResponse<Client<paths>, 'get', '/geo/route'>;
export type ServerEvent = Schemas['Event'];
export type ErrorCode = Schemas['ErrorResponse']['code'];
