import NetInfo from '@react-native-community/netinfo';

export function createNetwork() {
  // By default NetInfo also polls an outside URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while unknown, which must not block requests.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
