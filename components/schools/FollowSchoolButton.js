import { useSchoolFollow } from '../../hooks/schools/useSchoolFollow';
import { IconButton } from '../ui';

export function FollowSchoolButton({ school }) {
  const { isFollowed, toggleFollow } = useSchoolFollow(school);
  return (
    <IconButton
      icon={isFollowed ? 'heart' : 'heart-outline'}
      color={isFollowed ? 'error' : 'text'}
      label={isFollowed ? 'Unfollow' : 'Follow'}
      onPress={toggleFollow}
    />
  );
}
