import type { SystemActions } from '../../src/platform/ports';

/** What the app has asked of the system so far. */
export interface SystemLog {
  copiedTexts: string[];
  sharedTexts: string[];
  openedUrls: string[];
  isKeepAwakeEnabled: boolean;
  isSplashScreenVisible: boolean;
}

export function createFakeSystemActions(): { systemActions: SystemActions; systemLog: SystemLog } {
  const systemLog: SystemLog = {
    copiedTexts: [],
    sharedTexts: [],
    openedUrls: [],
    isKeepAwakeEnabled: false,
    isSplashScreenVisible: true,
  };
  const systemActions: SystemActions = {
    copyText(text) {
      systemLog.copiedTexts.push(text);
    },
    async shareText(text) {
      systemLog.sharedTexts.push(text);
    },
    async openUrl(url) {
      systemLog.openedUrls.push(url);
    },
    setKeepAwake(isEnabled) {
      systemLog.isKeepAwakeEnabled = isEnabled;
    },
    async hideSplashScreen() {
      systemLog.isSplashScreenVisible = false;
    },
  };
  return { systemActions, systemLog };
}
