// npm runs this on install, on packing and on each `npx f1-calendar` in a checkout, so it is silent when up to date.
import path from 'node:path';
import {isStale, ROOT} from './isStale.js';

const SOURCES = [
  'core',
  'package-lock.json',
  ...[
    'src',
    'App.js',
    'app.json',
    'icon.svg',
    'web/index.html',
    'web/main.js',
    'web/vite.config.mjs',
  ].map(name => `app/${name}`),
];

if (isStale('app/web/dist/index.html', SOURCES)) {
  process.env.NODE_ENV = 'production';
  const {build} = await import('vite');
  await build({configFile: path.join(ROOT, 'app/web/vite.config.mjs')});
}
