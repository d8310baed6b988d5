import { createContext, useContext } from 'react';

/**
 * Everything that needs a phone or a network. An entry point passes it to <App>.
 *
 * - firebase: `{ auth, firestore, functions }`
 * - signInProvider: `{ Button, getCredential(), signOut(), revokeAccess(auth) }`. Button takes
 *   `{ onPress, isLoading }`. getCredential resolves to `{ credential, displayName }`, and rejects
 *   when the user cancels.
 * - storage: the AsyncStorage interface
 * - network: `{ subscribe(listener) }`. Calls listener(isConnected) and returns an unsubscribe function.
 * - appState: the AppState interface
 * - clock: `{ now() }`, in epoch milliseconds
 * - createId: returns a UUID
 * - haptics: `{ play(kind) }`, where kind is 'make', 'miss', 'undo', 'drillComplete' or 'selection'
 * - keepAwake: `{ activate(), deactivate() }`
 * - clipboard: `{ setString(text), getString() }`
 * - shareSheet: `{ shareText(message), shareFile({ fileName, contents, mimeType }), deleteSharedFiles() }`
 * - splashScreen: `{ hide() }`
 * - DatePicker: a component that is open while mounted. It takes
 *   `{ value, minimumDate, onConfirm, onDismiss }`, with dates as YYYY-MM-DD.
 * - SafeAreaProvider: the component that supplies safe-area insets
 */
export const DependenciesContext = createContext(null);

export function useDependencies() {
  return useContext(DependenciesContext);
}
