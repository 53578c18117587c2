import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

function lastChange(file) {
  const stats = fs.statSync(file, {throwIfNoEntry: false});
  const inside = stats?.isDirectory()
    ? fs.readdirSync(file).map(name => lastChange(path.join(file, name)))
    : [];
  return Math.max(stats?.mtimeMs ?? 0, ...inside);
}

/** Whether `output` is missing, or older than anything in `inputs`. */
export const isStale = (output, inputs) =>
  lastChange(path.join(ROOT, output)) <
  Math.max(...inputs.map(input => lastChange(path.join(ROOT, input))));
