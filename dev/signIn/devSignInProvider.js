import { GoogleSignInButton } from '../../components/account/GoogleSignInButton';
import { createPrompt } from '../prompt';
import { AccountChooser } from './AccountChooser';
import { createEmulatorCredential } from './emulatorCredential';

const accountPrompt = createPrompt();

function createNewAccount() {
  return { displayName: '', email: `player-${Date.now().toString(36)}@example.com` };
}

function DevSignInButton(buttonProps) {
  const isChoosing = accountPrompt.useRequest() !== null;
  return (
    <>
      <GoogleSignInButton {...buttonProps} />
      {isChoosing && (
        <AccountChooser
          onChoose={accountPrompt.close}
          onCreate={() => accountPrompt.close(createNewAccount())}
          onDismiss={() => accountPrompt.close(null)}
        />
      )}
    </>
  );
}

/** Stands in for Google sign-in: the same button opens a chooser of test accounts. */
export const devSignInProvider = {
  Button: DevSignInButton,
  async getCredential() {
    const account = await accountPrompt.open();
    if (!account) throw new Error('The account chooser was dismissed');
    return {
      credential: createEmulatorCredential(account.email),
      displayName: account.displayName,
    };
  },
  signOut: async () => {},
  revokeAccess: async () => {},
};
