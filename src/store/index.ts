export type { Draft } from '@/sync/drafts';
export type { SyncNotice } from '@/sync/notices';
export type { PlaceFields } from '@/sync/operations';

export type { Session } from './appState';
export type { AppActions } from './createAppStore';
export * from './hooks';
export type { NewPlaceFields, NewPlaceOptions } from './outboxActions';
export * from './photoHooks';
export type { Preferences } from './preferences';
export { StoreProvider } from './StoreProvider';
export * from './useRequestedPlace';
