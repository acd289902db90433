import type { ReactNode } from 'react';

import { getErrorMessage } from '@/api/errorMessages';
import type { PublicUser } from '@/api/types';
import { EmptyState, ErrorState, SkeletonRows, type Action } from '@/components/ui';
import type { RemoteSearch } from '@/hooks/useRemoteSearch';

interface UserSearchStatusProps {
  search: RemoteSearch<PublicUser[]>;
  hasRows: boolean;
  inviteAction: Action;
}

/** What follows the rows of a search: progress, a failure, or why nobody was found. */
export function UserSearchStatus({
  search,
  hasRows,
  inviteAction,
}: UserSearchStatusProps): ReactNode {
  switch (search.status) {
    case 'idle':
    case 'loading':
      return <SkeletonRows label="Searching for people" rowCount={hasRows ? 1 : 3} />;
    case 'offline':
      return (
        <ErrorState
          isCompact
          illustration="offline"
          title="Needs a connection"
          message="You can look for new people when you’re back online."
          onRetry={search.retry}
        />
      );
    case 'error':
      return (
        <ErrorState isCompact message={getErrorMessage(search.error)} onRetry={search.retry} />
      );
    case 'success':
      if (hasRows) return null;
      return (
        <EmptyState
          isCompact
          illustration="search"
          title="No one found"
          message="Type the start of their username, or their whole email address. An email works only once its owner has confirmed it."
          action={inviteAction}
        />
      );
  }
}
