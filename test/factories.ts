import type {
  Category,
  Friend,
  Friendship,
  LikeIn,
  Me,
  Place,
  PublicUser,
  Recommendation,
} from '@/api/types';

const TIMESTAMP = '2025-06-01T12:00:00Z';

export const VIEWER_ID = '00000000-0000-4000-8000-000000000000';

let idCount = 0;

/** Returns a UUID that sorts after every earlier one. */
export function buildId() {
  idCount += 1;
  return `00000000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    id: VIEWER_ID,
    displayName: 'Aino Virtanen',
    username: 'aino',
    email: 'aino@example.com',
    isEmailConfirmed: true,
    phone: null,
    avatarUrl: null,
    createdAt: TIMESTAMP,
    notificationSettings: { recommendations: true, friendRequests: true, likeIns: true },
    ...overrides,
  };
}

export function buildUser(overrides: Partial<PublicUser> = {}): PublicUser {
  const id = buildId();
  return {
    id,
    displayName: 'Mikko Laine',
    username: `user${idCount}`,
    avatarUrl: null,
    ...overrides,
  };
}

export function buildFriend(overrides: Partial<Friend> = {}): Friend {
  return { ...buildUser(), phone: null, ...overrides };
}

/** By default an accepted friendship that the other user requested. */
export function buildFriendship(overrides: Partial<Friendship> = {}): Friendship {
  const user = overrides.user ?? buildFriend();
  return {
    id: buildId(),
    requesterId: user.id,
    addresseeId: VIEWER_ID,
    status: 'accepted',
    createdAt: TIMESTAMP,
    user,
    ...overrides,
  };
}

export function buildLikeIn(overrides: Partial<LikeIn> = {}): LikeIn {
  return {
    userId: VIEWER_ID,
    note: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** By default the viewer's private place in central Helsinki, liked in by its owner. */
export function buildPlace(overrides: Partial<Place> = {}): Place {
  const { ownerId = VIEWER_ID, sharedWith = [] } = overrides;
  const likeIns = overrides.likeIns ?? [buildLikeIn({ userId: ownerId })];
  const isShared = ownerId !== VIEWER_ID || sharedWith.length > 0;
  return {
    id: buildId(),
    ownerId,
    name: 'Trattoria Nova',
    categoryId: 'restaurant',
    address: null,
    city: 'Helsinki',
    countryCode: 'FI',
    lat: 60.1699,
    lng: 24.9384,
    phone: null,
    website: null,
    notes: null,
    tags: [],
    photoIds: [],
    visibility: isShared ? 'friends_selected' : 'private',
    providerRef: null,
    likeInCount: likeIns.length,
    likeIns,
    sharedWith,
    version: '1',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildCategory(overrides: Partial<Category> = {}): Category {
  return { id: buildId(), name: 'Sauna', icon: 'hot-tub', ownerId: VIEWER_ID, ...overrides };
}

export function buildRecommendation(overrides: Partial<Recommendation> = {}): Recommendation {
  const sender = overrides.sender ?? buildUser();
  return {
    id: buildId(),
    placeId: null,
    fromId: sender.id,
    sender,
    toId: VIEWER_ID,
    message: null,
    read: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}
