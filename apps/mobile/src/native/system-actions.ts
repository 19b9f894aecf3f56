import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Linking, Share } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { SystemActions } from '../platform/ports';

export const systemActions: SystemActions = {
  copyText: (text) => Clipboard.setString(text),
  async shareText(message) {
    await Share.share({ message });
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwake() : deactivateKeepAwake()),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
