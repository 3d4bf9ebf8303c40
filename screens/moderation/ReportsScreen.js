import { useState } from 'react';

import { Screen } from '../../components/layout';
import { ReportCard } from '../../components/moderation/ReportCard';
import { EmptyState, PagedList, SegmentedTabs, SkeletonCards } from '../../components/ui';
import { useReportsQuery } from '../../hooks/moderation/useModerationQueries';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
];

/** The queue, or with the `userId` param every report about that user. */
export default function ReportsScreen({ navigation, route }) {
  const userId = route.params?.userId;
  const [status, setStatus] = useState('open');
  const query = useReportsQuery(userId ? { reported_user_id: userId } : { status });
  const isOpenQueue = !userId && status === 'open';

  return (
    <Screen title="Reports" scroll={false} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        gap="md"
        skeleton={<SkeletonCards />}
        header={
          !userId && <SegmentedTabs options={STATUS_OPTIONS} value={status} onChange={setStatus} />
        }
        empty={
          <EmptyState
            icon="shield-check"
            tone="success"
            title={isOpenQueue ? 'No reports waiting' : 'No reports here'}
            message="You get a notification whenever someone sends one."
            action={
              isOpenQueue && {
                label: 'See resolved',
                variant: 'secondary',
                onPress: () => setStatus('resolved'),
              }
            }
          />
        }
        renderItem={({ item }) => (
          <ReportCard
            report={item}
            onPress={() => navigation.push('ReportDetail', { reportId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
