import { useState } from 'react';

import { Screen } from '../../components/layout';
import { PairingCard } from '../../components/organizer/PairingCard';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  PagedList,
  SectionHeading,
  SegmentedTabs,
  SkeletonCards,
  StatColumns,
} from '../../components/ui';
import { useAskForPushPermission } from '../../hooks/notifications/useAskForPushPermission';
import { useSeedingPreviewQuery } from '../../hooks/organizer/useEntrants';
import { useOrganizerAction } from '../../hooks/organizer/useOrganizerMutation';
import { useConfirm } from '../../hooks/useConfirm';
import { seedBracket } from '../../services/api/organizerTournaments';
import { formatCount } from '../../utils/numbers';

const FIELD_OPTIONS = [
  { value: false, label: 'Everyone' },
  { value: true, label: 'Checked in only' },
];

function PreviewSummary({ preview }) {
  const stats = [
    { label: 'Players', value: preview.player_count },
    { label: 'Bracket size', value: preview.pairings.length * 2 },
    { label: 'Byes', value: preview.bye_count },
  ];

  return (
    <>
      <Card>
        <StatColumns stats={stats} />
      </Card>
      {preview.left_out_count > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(preview.left_out_count, 'player')} didn't check in and will be left out.`}
        />
      )}
      <SectionHeading title="First round, by Varsity Score" />
    </>
  );
}

export default function SeedTournamentScreen({ navigation, route }) {
  const { tournamentId } = route.params;
  const [isCheckedInOnly, setIsCheckedInOnly] = useState(false);
  const query = useSeedingPreviewQuery(tournamentId, isCheckedInOnly);
  const sendSeeding = useOrganizerAction(seedBracket);
  const confirm = useConfirm();
  const askForPushPermission = useAskForPushPermission();
  const pairings = query.data?.pairings ?? [];

  async function confirmSeeding() {
    const isConfirmed = await confirm({
      title: `Start with ${formatCount(query.data.player_count, 'player')}?`,
      message: "The tournament goes live and players are told. Seeds can't change afterwards.",
      confirmLabel: 'Go live',
    });
    if (!isConfirmed) return;
    const body = { tournamentId, checked_in_only: isCheckedInOnly };
    if (!(await sendSeeding(body, 'The bracket is live'))) return;
    navigation.replace('Bracket', { tournamentId });
    // An Organizer neither registers nor messages, and from now on a dispute needs their attention.
    askForPushPermission();
  }

  const emptyProps = isCheckedInOnly
    ? {
        message: 'Wait for more check-ins, or seed everyone who registered.',
        action: { label: 'Preview everyone', onPress: () => setIsCheckedInOnly(false) },
      }
    : {
        message: 'Move the closing time to reopen registration.',
        action: {
          label: 'Edit tournament',
          onPress: () => navigation.navigate('EditTournament', { tournamentId }),
        },
      };

  return (
    <Screen
      title="Seed bracket"
      scroll={false}
      updatedAt={query.dataUpdatedAt}
      footer={
        <Button
          label="Seed and go live"
          disabled={pairings.length === 0}
          onPress={confirmSeeding}
        />
      }
    >
      <PagedList
        query={query}
        items={pairings}
        keyExtractor={(pairing) => pairing.entrant_a.player_id}
        header={
          <>
            <SegmentedTabs
              options={FIELD_OPTIONS}
              value={isCheckedInOnly}
              onChange={setIsCheckedInOnly}
            />
            {pairings.length > 0 && <PreviewSummary preview={query.data} />}
          </>
        }
        skeleton={<SkeletonCards count={6} height={78} />}
        empty={<EmptyState icon="tournament" title="A bracket needs 2 players" {...emptyProps} />}
        renderItem={({ item }) => <PairingCard pairing={item} />}
      />
    </Screen>
  );
}
