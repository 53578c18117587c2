import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import * as backend from './src/device/backend';
import {
  registerHeadlessRefresh,
  scheduleBackgroundRefresh,
} from './src/device/backgroundRefresh';
import {createAppStore} from './src/store/createAppStore';
import {refreshInBackground} from './src/store/refresh';

const store = createAppStore(backend);
const refresh = () => store.dispatch(refreshInBackground());
const PhoneApp = () => <App store={store} />;

registerHeadlessRefresh(refresh);

// The provider runs only when the screens start.
AppRegistry.registerComponent(name, () => {
  scheduleBackgroundRefresh(refresh);
  return PhoneApp;
});
