/** Follows the browser's connection state, including "Offline" in its developer tools. */
export const network = {
  subscribe(listener) {
    const reportConnection = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnection);
    window.addEventListener('offline', reportConnection);
    reportConnection();

    return () => {
      window.removeEventListener('online', reportConnection);
      window.removeEventListener('offline', reportConnection);
    };
  },
};
