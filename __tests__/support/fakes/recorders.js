export function createFakeHaptics() {
  const playedKinds = [];
  return { playedKinds, play: (kind) => playedKinds.push(kind) };
}

export function createFakeKeepAwake() {
  const keepAwake = {
    isActive: false,
    async activate() {
      keepAwake.isActive = true;
    },
    async deactivate() {
      keepAwake.isActive = false;
    },
  };
  return keepAwake;
}

export function createFakeClipboard() {
  const clipboard = {
    text: '',
    getString: async () => clipboard.text,
    setString(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export function createFakeShareSheet() {
  const sharedTexts = [];
  const sharedFiles = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(message) {
      sharedTexts.push(message);
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
    deleteSharedFiles() {
      sharedFiles.length = 0;
    },
  };
}

export function createFakeSplashScreen() {
  const splashScreen = {
    isVisible: true,
    hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}
