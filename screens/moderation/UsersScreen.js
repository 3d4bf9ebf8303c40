import { useState } from 'react';

import { Screen } from '../../components/layout';
import { AccountStatusBadge } from '../../components/moderation/AccountStatusBadge';
import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  RowGroup,
  SearchField,
  SectionHeading,
} from '../../components/ui';
import { useUsersQuery } from '../../hooks/moderation/useModerationQueries';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { describeAccount, getAccountName } from '../../utils/accounts';

const NO_MATCHES = {
  icon: 'account-search',
  title: 'Nobody matches',
  message: 'Try a gamer tag, a name, a school or a whole email address.',
};
const NO_SUSPENSIONS = {
  icon: 'account-check',
  title: 'Nobody is suspended',
  message: 'Search above to find any account.',
};

export default function UsersScreen({ navigation }) {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useUsersQuery(searchText ? { q: searchText } : { status: 'suspended' });

  return (
    <Screen title="Find a user" scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        header={
          <>
            <SearchField
              value={text}
              onChangeText={setText}
              placeholder="Name, tag, school or email"
              maxLength={254}
            />
            <SectionHeading title={searchText ? 'Results' : 'Suspended accounts'} />
          </>
        }
        empty={<EmptyState {...(searchText ? NO_MATCHES : NO_SUSPENSIONS)} />}
        renderItem={({ item: user }) => (
          <RowGroup>
            <ListRow
              leading={<Avatar name={getAccountName(user)} />}
              title={getAccountName(user)}
              subtitle={describeAccount(user)}
              badge={<AccountStatusBadge user={user} />}
              onPress={() => navigation.navigate('UserDetail', { userId: user.id })}
            />
          </RowGroup>
        )}
      />
    </Screen>
  );
}
