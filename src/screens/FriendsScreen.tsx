import { useMemo, useState, type ReactNode } from 'react';

import { FriendList } from '@/components/friends/FriendList';
import { buildFriendRows, buildSearchRows } from '@/components/friends/friendRows';
import { FriendsToolbar } from '@/components/friends/FriendsToolbar';
import { UserSearchStatus } from '@/components/friends/UserSearchStatus';
import { InboxBell } from '@/components/inbox/InboxBell';
import { NewInviteSheet } from '@/components/invites/NewInviteSheet';
import { ReceivedInviteSheet } from '@/components/invites/ReceivedInviteSheet';
import { FirstLoadState } from '@/components/lists/ListStates';
import {
  EmptyState,
  Screen,
  SearchField,
  SkeletonRows,
  useCollapsingHeader,
  WaveHeader,
  type Action,
} from '@/components/ui';
import { useRelationships } from '@/hooks/friends/useRelationships';
import { useUserSearch } from '@/hooks/friends/useUserSearch';
import { useNewInvite } from '@/hooks/invites/useNewInvite';
import { useLoadStatus } from '@/store';

export function FriendsScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const relationships = useRelationships();
  const search = useUserSearch(query);
  const newInvite = useNewInvite();
  const loadStatus = useLoadStatus();
  const { collapseProgress, onScroll } = useCollapsingHeader();

  const isSearching = search.status !== 'idle';
  const rows = useMemo(
    () =>
      isSearching
        ? buildSearchRows(relationships, query, search.data)
        : buildFriendRows(relationships),
    [isSearching, relationships, query, search.data],
  );
  const hasRows = rows.length > 0;

  const inviteAction: Action = {
    label: 'Invite a friend',
    icon: 'account-plus',
    onPress: newInvite.createInvite,
  };
  const enterCodeAction: Action = {
    label: 'Enter a code',
    icon: 'ticket-outline',
    onPress: () => setIsEnteringCode(true),
  };

  function renderFooter(): ReactNode {
    if (isSearching) {
      return <UserSearchStatus search={search} hasRows={hasRows} inviteAction={inviteAction} />;
    }
    if (hasRows) return null;
    if (loadStatus !== 'ready') {
      const skeleton = <SkeletonRows label="Loading friends" />;
      return <FirstLoadState subject="your friends" skeleton={skeleton} />;
    }
    return (
      <EmptyState
        illustration="friends"
        title="No friends yet"
        message="Invite the people whose taste you trust, or search for them above."
        action={inviteAction}
        secondaryAction={enterCodeAction}
      />
    );
  }

  return (
    <Screen
      header={
        <WaveHeader
          title="Friends"
          search={
            <SearchField
              label="Search username or email"
              placeholder="Username or email"
              inputMode="email"
              value={query}
              onChangeText={setQuery}
            />
          }
          right={<InboxBell />}
          collapseProgress={collapseProgress}
        />
      }
    >
      <FriendList
        rows={rows}
        resetKey={`${query}/${search.status}`}
        header={
          hasRows &&
          !isSearching && (
            <FriendsToolbar inviteAction={inviteAction} enterCodeAction={enterCodeAction} />
          )
        }
        footer={renderFooter()}
        onScroll={onScroll}
      />
      <NewInviteSheet {...newInvite} />
      <ReceivedInviteSheet isOpen={isEnteringCode} onClose={() => setIsEnteringCode(false)} />
    </Screen>
  );
}
