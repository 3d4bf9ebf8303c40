import { useNavigation } from '@react-navigation/native';

import { checkClipDetails, createLinkClip } from '../../services/api/clips';
import { cacheAddedClip } from '../../services/clipCache';
import { startClipUpload } from '../../services/clipUploads';
import { removeClipUpload } from '../../stores/clipUploads';
import { useGamesQuery } from '../useGamesQuery';
import { useServices } from '../useServices';

/** Returns the clip form's submit function. For a file it resolves once the upload has started. */
export function useClipSubmit(clientId) {
  const navigation = useNavigation();
  const { fileUploader } = useServices();
  const { data: games } = useGamesQuery();

  return async function submitClip({ source, file, url, title, game_id }) {
    const details = { client_id: clientId, title: title.trim(), game_id };
    if (source === 'link') {
      cacheAddedClip(await createLinkClip(details, url));
      removeClipUpload(clientId);
      return;
    }
    await checkClipDetails(details);
    const gameName = games?.find((game) => game.id === game_id)?.name;
    startClipUpload(
      fileUploader,
      { ...details, game_name: gameName, file },
      { isOnScreen: () => navigation.isFocused() },
    );
  };
}
