import { useNavigation } from '@react-navigation/native';
import { showErrorToast } from '@tuckleaf/state/query-client';

import { useReader } from '../state/useReader';
import { useSpeechPlayer } from './useSpeechPlayer';
import { useSpeechSettings } from './useSpeechSettings';

/** Lists the voices anew for each start, because the user may have just installed one. */
export function useStartReadAloud(): () => Promise<void> {
  const navigation = useNavigation();
  const { store, openSheet } = useReader();
  const player = useSpeechPlayer();
  const { loadVoices } = useSpeechSettings();

  return async () => {
    const { data: voices, error } = await loadVoices();
    if (!navigation.isFocused()) return;
    if (error) return showErrorToast(error, "Couldn't start this phone's voices. Try again.");
    if (!voices?.length) return openSheet('missingVoice');
    store.setState({ controls: 'topBar' });
    player.play();
  };
}
