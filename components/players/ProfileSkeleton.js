import { StyleSheet } from 'react-native';

import { radii } from '../../styles';
import { Column, Row, Skeleton, SkeletonCards, SkeletonGroup } from '../ui';

export function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Row gap="lg">
        <Skeleton width={80} height={80} radius={radii.round} />
        <Column gap="sm" style={styles.lines}>
          <Skeleton width="60%" height={22} />
          <Skeleton width="35%" />
          <Skeleton width="70%" height={10} />
        </Column>
      </Row>
      <Skeleton height={74} radius={radii.card} />
      <SkeletonCards count={2} height={150} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
});
