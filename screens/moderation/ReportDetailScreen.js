import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '../../components/layout';
import { ReportActionDialog } from '../../components/moderation/ReportActionDialog';
import { ReportCard } from '../../components/moderation/ReportCard';
import { ReportEvidence } from '../../components/moderation/ReportEvidence';
import {
  Avatar,
  Button,
  ListRow,
  Notice,
  QueryView,
  Row,
  RowGroup,
  Section,
  SkeletonCards,
} from '../../components/ui';
import { useReportQuery } from '../../hooks/moderation/useModerationQueries';
import { useOrganizerMutation } from '../../hooks/organizer/useOrganizerMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { resolveReport } from '../../services/api/moderation';
import { showErrorToast, showToast } from '../../stores/toast';
import { formatRole } from '../../utils/accounts';

function PersonRow({ user, label }) {
  const navigation = useNavigation();
  const details = [label, formatRole(user.role), user.status === 'suspended' && 'Suspended'];
  const openUser = () => navigation.push('UserDetail', { userId: user.id });

  return (
    <ListRow
      leading={<Avatar name={user.name} />}
      title={user.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={user.status === 'deleted' ? undefined : openUser}
    />
  );
}

function ResolutionButtons({ report }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const sendResolution = useOrganizerMutation(resolveReport);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function resolve(resolution) {
    await sendResolution({ reportId: report.id, ...resolution });
    showToast('Report resolved');
    navigation.goBack();
  }

  async function dismiss() {
    const isConfirmed = await confirm({
      title: 'Dismiss this report?',
      message: 'Nothing changes, and the person who reported is told that you reviewed it.',
      confirmLabel: 'Dismiss report',
    });
    if (isConfirmed) await resolve({}).catch(showErrorToast);
  }

  return (
    <Row wrap>
      <Button variant="secondary" label="Dismiss" onPress={dismiss} style={styles.button} />
      {(report.can_remove_content || report.can_suspend_user) && (
        <Button
          variant="danger"
          label="Take action"
          onPress={() => setIsDialogOpen(true)}
          style={styles.button}
        />
      )}
      {isDialogOpen && (
        <ReportActionDialog
          report={report}
          onSubmit={resolve}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </Row>
  );
}

export default function ReportDetailScreen({ route }) {
  const query = useReportQuery(route.params.reportId);
  const fetchClipUrl = async () => (await query.refetch()).data.clip?.url;

  return (
    <Screen
      title="Report"
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
      footer={query.data?.status === 'open' && <ResolutionButtons report={query.data} />}
    >
      <QueryView query={query} skeleton={<SkeletonCards />}>
        {(report) => (
          <>
            <ReportCard report={report} />
            {Boolean(report.resolution_note) && (
              <Notice tone="neutral" title="Reason given" message={report.resolution_note} />
            )}
            <Section title="As it was when reported">
              <ReportEvidence report={report} fetchClipUrl={fetchClipUrl} />
            </Section>
            <Section title="People">
              <RowGroup>
                {report.reported_user && <PersonRow user={report.reported_user} label="Reported" />}
                <PersonRow user={report.reporter} label="Sent the report" />
              </RowGroup>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '45%' } });
