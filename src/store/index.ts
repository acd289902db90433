export type { Draft } from '@/sync/drafts';
export type { SyncNotice } from '@/sync/notices';

export * from './hooks';
export * from './photoHooks';
export { StoreProvider } from './StoreProvider';
export * from './useRequestedPlace';
