import { getStringAsync } from 'expo-clipboard';
import { useWatch } from 'react-hook-form';

import { useGamesQuery } from '../../hooks/useGamesQuery';
import { getGameOptions } from '../../utils/players';
import { FormScreen, SelectField, TextField } from '../forms';
import { Notice, QueryView, SegmentedTabs, SkeletonCards, TextLink } from '../ui';
import { ClipFileField } from './ClipFileField';
import { ClipTitleField } from './ClipTitleField';

const SOURCE_OPTIONS = [
  { value: 'upload', label: 'Upload a video' },
  { value: 'link', label: 'Paste a link' },
];

function ClipLinkField({ form }) {
  async function pasteLink() {
    const text = await getStringAsync();
    if (text) form.setValue('url', text.trim(), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <TextField
      control={form.control}
      name="url"
      label="Video link"
      hint="From YouTube, Twitch, Medal, Streamable or Vimeo."
      placeholder="https://"
      icon="link-variant"
      trailing={<TextLink label="Paste" onPress={pasteLink} />}
      inputMode="url"
      textContentType="URL"
      autoCapitalize="none"
      autoCorrect={false}
      rules={{ required: 'Paste a link to your clip.' }}
    />
  );
}

/** `failedClip` is the previous attempt, which submitting replaces. */
export function ClipForm({ form, failedClip, onSubmit }) {
  const gamesQuery = useGamesQuery();
  const source = useWatch({ control: form.control, name: 'source' });
  const uploadLabel = failedClip ? 'Retry upload' : 'Upload clip';

  function selectSource(nextSource) {
    form.setValue('source', nextSource);
    form.clearErrors(['file', 'url']);
  }

  return (
    <FormScreen
      title="Add a highlight"
      form={form}
      onSubmit={onSubmit}
      submitLabel={source === 'link' ? 'Add clip' : uploadLabel}
      submitDisabled={!gamesQuery.data}
      // A failed clip stays on the profile, so leaving loses nothing.
      confirmDiscard={!failedClip}
    >
      {failedClip && (
        <Notice
          role="alert"
          tone="danger"
          title="Upload failed"
          message={failedClip.failure_reason}
        />
      )}
      <SegmentedTabs options={SOURCE_OPTIONS} value={source} onChange={selectSource} />
      {source === 'link' ? (
        <ClipLinkField form={form} />
      ) : (
        <ClipFileField form={form} onUseLink={() => selectSource('link')} />
      )}
      <ClipTitleField control={form.control} />
      <QueryView query={gamesQuery} compact skeleton={<SkeletonCards count={1} height={78} />}>
        {(games) => (
          <SelectField
            control={form.control}
            name="game_id"
            label="Game"
            placeholder="Choose the game"
            options={getGameOptions(games)}
            rules={{ required: 'Choose the game in this clip.' }}
          />
        )}
      </QueryView>
    </FormScreen>
  );
}
