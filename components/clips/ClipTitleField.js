import { MAX_CLIP_TITLE_LENGTH } from '../../constants/clips';
import { TextField } from '../forms';

const RULES = { required: 'Give your clip a title.' };

export function ClipTitleField(props) {
  return (
    <TextField
      name="title"
      label="Title"
      placeholder="1v4 retake in overtime"
      autoCapitalize="sentences"
      returnKeyType="done"
      maxLength={MAX_CLIP_TITLE_LENGTH}
      rules={RULES}
      {...props}
    />
  );
}
