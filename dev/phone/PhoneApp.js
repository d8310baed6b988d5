import { App } from '../../App';
import { dependencies } from './dependencies';

export function PhoneApp() {
  return <App dependencies={dependencies} />;
}
