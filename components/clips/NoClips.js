import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../ui';

export function NoClips({ isOwner, compact }) {
  const navigation = useNavigation();

  if (!isOwner) {
    return (
      <EmptyState
        icon="movie-open-outline"
        tone="neutral"
        title="No highlights yet"
        message="Clips show up here when this player adds them."
        compact={compact}
      />
    );
  }
  return (
    <EmptyState
      icon="movie-open-plus"
      title="Add your first highlight"
      message="Show coaches how you play. Upload a video or paste a link."
      action={{
        label: 'Add a clip',
        icon: 'plus',
        onPress: () => navigation.navigate('ClipUpload'),
      }}
      compact={compact}
    />
  );
}
