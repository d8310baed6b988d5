import firebaseConfig from '../../firebase.json';

const PROBE_URL = `http://${window.location.hostname}:${firebaseConfig.emulators.auth.port}/`;
const PROBE_INTERVAL_MS = 1000;

// A computer with no network reports offline, although it can reach its own emulators.
async function checkConnection() {
  if (navigator.onLine) return true;
  return fetch(PROBE_URL).then(
    () => true,
    () => false,
  );
}

/** Reports whether the emulators are reachable. "Offline" in the developer tools disconnects it. */
export const network = {
  subscribe(listener) {
    let isSubscribed = true;
    let wasConnected = null;

    async function reportChange() {
      const isConnected = await checkConnection();
      if (isSubscribed && isConnected !== wasConnected) listener(isConnected);
      wasConnected = isConnected;
    }

    const intervalId = setInterval(reportChange, PROBE_INTERVAL_MS);
    window.addEventListener('online', reportChange);
    window.addEventListener('offline', reportChange);
    reportChange();

    return () => {
      isSubscribed = false;
      clearInterval(intervalId);
      window.removeEventListener('online', reportChange);
      window.removeEventListener('offline', reportChange);
    };
  },
};
