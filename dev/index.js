import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

// require() evaluates only the chosen module: the phone's native modules throw in a browser.
const RootComponent =
  Platform.OS === 'web'
    ? require('./browser/BrowserPreview').BrowserPreview
    : require('./phone/PhoneApp').PhoneApp;

registerRootComponent(RootComponent);
