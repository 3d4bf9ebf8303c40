import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { AppText, HeroCard, Icon } from '../ui';

/** Shows `placeholder` while `gamerTag` is null. */
export function ChampionCard({ gamerTag, placeholder }) {
  return (
    <HeroCard accessible style={styles.card}>
      <Icon name="trophy" size={44} color={gamerTag ? 'gold' : 'dim'} />
      <AppText variant="overline" color={gamerTag ? 'gold' : 'muted'}>
        Champion
      </AppText>
      <AppText
        variant={gamerTag ? 'title' : 'body'}
        color={gamerTag ? 'text' : 'muted'}
        align="center"
        style={styles.name}
      >
        {gamerTag ?? placeholder}
      </AppText>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
  name: { alignSelf: 'stretch' },
});
