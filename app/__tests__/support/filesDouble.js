// @dr.pogodin/react-native-fs, as each platform behaves.
import {nativeMethod, onAndroid, phone} from './phone';

function existing(path) {
  if (!phone.files.has(path)) {
    throw new Error(`ENOENT: ${path}`);
  }
  return path;
}

export const DocumentDirectoryPath = '/documents';
export const exists = nativeMethod('exists', path => phone.files.has(path));
export const readdir = nativeMethod('readdir', () =>
  [...phone.files.keys()].map(path => path.split('/').pop()),
);
export const readFile = nativeMethod('readFile', path =>
  phone.files.get(existing(path)),
);
export const unlink = nativeMethod('unlink', path =>
  phone.files.delete(existing(path)),
);

export const writeFile = nativeMethod(
  'writeFile',
  (path, text) => phone.files.set(path, text),
  (path, text) => phone.files.set(path, text.slice(0, text.length / 2)),
);

export const moveFile = nativeMethod('moveFile', (from, to) => {
  if (!onAndroid && phone.files.has(to)) {
    throw new Error('An item with the same name already exists');
  }
  phone.files.set(to, phone.files.get(existing(from)));
  phone.files.delete(from);
});
