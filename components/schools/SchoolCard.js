import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../utils/numbers';
import { formatSchoolLocation } from '../../utils/schools';
import { AppText, Avatar, Badge, Card, Icon, Row } from '../ui';
import { FitBadge } from './FitBadge';

export function SchoolCard({ school }) {
  const navigation = useNavigation();
  const hasBadges = school.is_committed || school.offers_scholarship || school.opening_count > 0;
  return (
    <Card onPress={() => navigation.navigate('SchoolProfile', { schoolId: school.id })}>
      <Row gap="md">
        <Avatar square size={48} name={school.name} imageUrl={school.logo_url} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{school.name}</AppText>
          <AppText variant="caption" color="dim">
            {formatSchoolLocation(school)}
          </AppText>
        </View>
        {school.is_followed && <Icon name="heart" color="error" label="Following" />}
        <Icon name="chevron-right" size={22} color="dim" />
      </Row>
      {school.game_names.length > 0 && (
        <AppText variant="caption" color="muted" numberOfLines={2}>
          {school.game_names.join(' · ')}
        </AppText>
      )}
      {hasBadges && (
        <Row wrap>
          {school.is_committed && <Badge tone="warning" icon="handshake" label="Committed" />}
          {school.fit && <FitBadge fit={school.fit} />}
          {school.offers_scholarship && (
            <Badge tone="info" icon="cash-multiple" label="Scholarships" />
          )}
          {school.opening_count > 0 && (
            <Badge tone="accent" label={formatCount(school.opening_count, 'opening')} />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
