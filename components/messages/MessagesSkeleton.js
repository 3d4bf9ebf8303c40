import { StyleSheet } from 'react-native';

import { radii } from '../../styles';
import { Skeleton, SkeletonGroup } from '../ui';

export function MessagesSkeleton() {
  return (
    <SkeletonGroup gap="xl">
      <Skeleton width="78%" height={88} radius={radii.card} />
      <Skeleton width="64%" height={66} radius={radii.card} style={styles.own} />
      <Skeleton width="70%" height={66} radius={radii.card} />
      <Skeleton width="44%" height={44} radius={radii.card} style={styles.own} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  own: { alignSelf: 'flex-end' },
});
