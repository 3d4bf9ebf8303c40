import { RecruiterApplicationCard } from '../../components/approvals/RecruiterApplicationCard';
import { SchoolRequestCard } from '../../components/approvals/SchoolRequestCard';
import { Screen } from '../../components/layout';
import { EmptyState, PagedList, SegmentedTabs, SkeletonCards } from '../../components/ui';
import { useApprovalQueueQuery } from '../../hooks/organizer/useApprovalQueueQuery';

const TABS = [
  { value: 'recruiters', label: 'Recruiters' },
  { value: 'schools', label: 'Schools' },
];

// A key stops FlashList from recycling a card, with its open dialog, for another application.
const QUEUES = {
  recruiters: {
    renderItem: ({ item }) => <RecruiterApplicationCard key={item.id} application={item} />,
    emptyTitle: 'No recruiters waiting',
    emptyMessage: 'New applications appear here, oldest first.',
  },
  schools: {
    renderItem: ({ item }) => <SchoolRequestCard key={item.id} school={item} />,
    emptyTitle: 'No schools waiting',
    emptyMessage: "A school appears here when a recruiter can't find it in the directory.",
  },
};

export default function ApprovalsScreen({ navigation, route }) {
  const tab = route.params?.tab === 'schools' ? 'schools' : 'recruiters';
  const query = useApprovalQueueQuery(tab);
  const { renderItem, emptyTitle, emptyMessage } = QUEUES[tab];

  return (
    <Screen title="Approvals" scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        gap="md"
        header={
          <SegmentedTabs
            options={TABS}
            value={tab}
            onChange={(nextTab) => navigation.setParams({ tab: nextTab })}
          />
        }
        skeleton={<SkeletonCards />}
        empty={
          <EmptyState
            icon="check-all"
            tone="success"
            title={emptyTitle}
            message={emptyMessage}
            action={{ label: 'Check again', variant: 'secondary', onPress: () => query.refetch() }}
          />
        }
        renderItem={renderItem}
      />
    </Screen>
  );
}
