import { StyleSheet } from 'react-native';

import { radii } from '../../styles';
import { Column, Row, Skeleton, SkeletonGroup } from '../ui';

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
      <Skeleton height={150} radius={radii.card} />
      <Skeleton height={150} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1 },
});
