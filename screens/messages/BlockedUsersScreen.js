import { Screen } from '../../components/layout';
import { MemberAvatar } from '../../components/messages/MemberAvatar';
import { AppText, Button, EmptyState, ListRow, PagedList, RowGroup } from '../../components/ui';
import { useBlocksQuery, useUnblockUser } from '../../hooks/messages/useBlocks';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { getPagedResults } from '../../hooks/usePagedQuery';
import { formatDate } from '../../utils/dates';

function BlockRow({ block: { user, created_at: blockedAt } }) {
  const unblockUser = useUnblockUser();
  const isLargeText = useIsLargeText();
  const unblockButton = (
    <Button
      variant="text"
      label="Unblock"
      aria-label={`Unblock ${user.display_name}`}
      onPress={() => unblockUser(user)}
    />
  );

  return (
    <RowGroup>
      <ListRow
        leading={<MemberAvatar member={user} />}
        title={user.display_name}
        subtitle={user.recruiter?.school_name ?? `Blocked ${formatDate(blockedAt)}`}
        action={!isLargeText && unblockButton}
      />
      {isLargeText && unblockButton}
    </RowGroup>
  );
}

export default function BlockedUsersScreen() {
  const query = useBlocksQuery();
  const hasBlocks = getPagedResults(query.data).length > 0;

  return (
    <Screen title="Blocked users" scroll={false}>
      <PagedList
        query={query}
        keyExtractor={(block) => block.user.id}
        header={
          hasBlocks && (
            <AppText variant="caption" color="muted">
              These people can't message you, and you can't message them.
            </AppText>
          )
        }
        empty={
          <EmptyState
            icon="shield-check"
            tone="info"
            title="You haven't blocked anyone"
            message="To block someone, open your conversation and tap the three dots at the top."
          />
        }
        renderItem={({ item }) => <BlockRow block={item} />}
      />
    </Screen>
  );
}
