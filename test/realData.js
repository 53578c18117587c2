// F1DB's source and the track lines are not part of the project. Tests that read them are skipped without them.
import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const DATA_FOLDER = path.resolve(
  process.env.REAL_DATA_DIR ?? '../shared/data',
);
export const HAS_REAL_DATA = fs.existsSync(
  path.join(DATA_FOLDER, 'f1db.tar.gz'),
);
export const TRACKS_FILE = path.join(DATA_FOLDER, 'f1-circuits.geojson');

export const makeScratchFolder = () =>
  fs.mkdtempSync(
    path.join(process.env.TEST_SCRATCH ?? os.tmpdir(), 'f1-calendar-'),
  );

/** F1DB as of "august" or "february" 2026. */
export const f1dbFolder = (month = 'august') =>
  path.join(process.env.TEST_SCRATCH, month, 'f1db');

function unpack(archive, folder) {
  fs.mkdirSync(folder, {recursive: true});
  execFileSync('tar', ['-xzf', path.join(DATA_FOLDER, archive), '-C', folder]);
}

export function unpackF1db() {
  unpack('f1db.tar.gz', path.dirname(f1dbFolder()));
  unpack('f1db-2026-february.tar.gz', path.dirname(f1dbFolder('february')));
  // February's archive holds only 2026, and borrows everything else.
  for (const inner of ['src/data', 'src/data/seasons']) {
    const [from, to] = ['august', 'february'].map(month =>
      path.join(f1dbFolder(month), inner),
    );
    for (const name of fs
      .readdirSync(from)
      .filter(entry => !fs.existsSync(path.join(to, entry)))) {
      fs.symlinkSync(path.join(from, name), path.join(to, name));
    }
  }
}

export const describeWithRealData = (name, tests) =>
  (HAS_REAL_DATA ? describe : describe.skip)(
    `${name} (reads the real data)`,
    tests,
  );
