import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import * as backend from './src/device/backend';
import {startBackgroundRefresh} from './src/device/backgroundRefresh';
import {createAppStore} from './src/store/createAppStore';
import {refreshInBackground} from './src/store/refresh';

const store = createAppStore(backend);

AppRegistry.registerComponent(name, () => () => <App store={store} />);

// Outside any component: Android runs the task with no screen mounted.
startBackgroundRefresh(() => store.dispatch(refreshInBackground()));
