import { useNavigation } from '@react-navigation/native';

import { MAX_CLIPS_PER_PLAYER } from '../../constants/clips';
import { Button, Notice } from '../ui';

export function AddClipButton({ clipCount, ...buttonProps }) {
  const navigation = useNavigation();

  if (clipCount >= MAX_CLIPS_PER_PLAYER) {
    return (
      <Notice
        message={`You have ${MAX_CLIPS_PER_PLAYER} clips, which is the limit. Delete one to add another.`}
      />
    );
  }
  return (
    <Button
      label="Add a clip"
      icon="plus"
      onPress={() => navigation.navigate('ClipUpload')}
      {...buttonProps}
    />
  );
}
