import { Screen } from '../../components/layout';
import { CountTiles } from '../../components/organizer/CountTiles';
import { ManagedTournamentsSection } from '../../components/organizer/ManagedTournamentsSection';
import { MatchDayCard } from '../../components/organizer/MatchDayCard';
import {
  IconTile,
  ListRow,
  QueryView,
  RowGroup,
  Section,
  SkeletonCards,
} from '../../components/ui';
import { useConsoleCountsQuery } from '../../hooks/moderation/useModerationQueries';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';

const TOOLS = [
  {
    route: 'Users',
    icon: 'account-search',
    title: 'Find a user',
    subtitle: 'Suspend, reinstate or revoke',
  },
  {
    route: 'Games',
    icon: 'gamepad-variant',
    title: 'Games',
    subtitle: 'Rank tiers, roles and stats',
  },
  { route: 'AuditLog', icon: 'history', title: 'Audit log', subtitle: 'Every organizer action' },
];

function buildReviewTiles(counts, navigation) {
  return [
    {
      label: 'Reports',
      count: counts.open_reports,
      icon: 'flag',
      tone: 'danger',
      onPress: () => navigation.navigate('Reports'),
    },
    {
      label: 'Recruiters',
      count: counts.pending_recruiters,
      icon: 'shield-account',
      tone: 'warning',
      onPress: () => navigation.navigate('Approvals', { tab: 'recruiters' }),
    },
    {
      label: 'Schools',
      count: counts.requested_schools,
      icon: 'school',
      tone: 'warning',
      onPress: () => navigation.navigate('Approvals', { tab: 'schools' }),
    },
  ];
}

export default function ConsoleScreen({ navigation }) {
  const query = useConsoleCountsQuery();
  const refetchActiveQueries = useRefetchActiveQueries();

  return (
    <Screen onRefresh={refetchActiveQueries} updatedAt={query.dataUpdatedAt}>
      <MatchDayCard />
      <Section title="Waiting for review">
        <QueryView query={query} compact skeleton={<SkeletonCards count={1} height={72} />}>
          {(counts) => <CountTiles tiles={buildReviewTiles(counts, navigation)} />}
        </QueryView>
      </Section>
      <ManagedTournamentsSection />
      <Section title="Tools">
        <RowGroup>
          {TOOLS.map(({ route, icon, title, subtitle }) => (
            <ListRow
              key={route}
              leading={<IconTile icon={icon} />}
              title={title}
              subtitle={subtitle}
              onPress={() => navigation.navigate(route)}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
