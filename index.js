import { registerRootComponent } from 'expo';

import { App } from './App';
import { readEnvironment } from './config/environment';
import { createFirebase } from './config/firebase';
import { createPhoneDependencies } from './config/phoneDependencies';
import { createSignInProvider } from './config/signInProvider';

const environment = readEnvironment();

const dependencies = {
  ...createPhoneDependencies(),
  firebase: createFirebase(environment.firebaseOptions),
  signInProvider: createSignInProvider(environment),
};

registerRootComponent(() => <App dependencies={dependencies} />);
