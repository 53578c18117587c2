import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {displayName} from '../app.json';
import * as backend from '../src/device/backend';
import {pathOf, stateAt} from '../src/navigation/addresses';
import {createAppStore} from '../src/store/createAppStore';
import {refresh} from '../src/store/refresh';

const store = createAppStore(backend);
const linking = {
  prefixes: [],
  getStateFromPath: stateAt,
  getPathFromState: pathOf,
};

// A browser has no pull-down, but it does say when its connection changes.
for (const change of ['online', 'offline']) {
  window.addEventListener(change, () => store.dispatch(refresh()));
}

createRoot(document.getElementById('root')).render(
  <App
    store={store}
    linking={linking}
    documentTitle={{formatter: () => displayName}}
  />,
);
