import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { spacing } from '../../styles';
import { formatOpeningTitle } from '../../utils/schools';
import { AppText, Column, HeroCard, Icon, Row } from '../ui';
import { FitBadge } from './FitBadge';

const MET_ICON = { name: 'check-circle', color: 'success', label: 'Met' };
const UNMET_ICON = { name: 'circle-outline', color: 'dim', label: 'Not met' };
const ICONS_BY_KIND = {
  grad_year: 'school-outline',
  rank: 'chevron-triple-up',
  gpa: 'book-open-variant',
  role: 'account-star-outline',
};

function RequirementRow({ requirement }) {
  const { kind, text, is_met: isMet, player_value: playerValue } = requirement;
  const isLargeText = useIsLargeText();
  const resultIcon = isMet ? MET_ICON : UNMET_ICON;
  const icon = isMet === null ? { name: ICONS_BY_KIND[kind], color: 'accent' } : resultIcon;
  return (
    <Row accessible>
      <Icon {...icon} />
      <View style={[styles.texts, !isLargeText && styles.inlineTexts]}>
        <AppText style={!isLargeText && styles.text}>{text}</AppText>
        {playerValue !== null && (
          <AppText variant="caption" color="dim" style={!isLargeText && styles.value}>
            {playerValue}
          </AppText>
        )}
      </View>
    </Row>
  );
}

/** A player sees each requirement as met or not. `children` are the coach's actions. */
export function OpeningCard({ opening, children }) {
  const { requirements } = opening;
  const fit = {
    met_count: requirements.filter((requirement) => requirement.is_met).length,
    requirement_count: requirements.length,
  };
  return (
    <HeroCard>
      <Row spread wrap>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {formatOpeningTitle(opening)}
        </AppText>
        {requirements[0].is_met !== null && <FitBadge fit={fit} />}
      </Row>
      <Column gap="sm">
        {requirements.map((requirement) => (
          <RequirementRow key={requirement.kind} requirement={requirement} />
        ))}
      </Column>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  texts: { flex: 1 },
  inlineTexts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
