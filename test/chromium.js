import fs from 'node:fs';
import path from 'node:path';
import {chromium} from 'playwright-core';

export function launchChromium() {
  const onPath = process.env.PATH.split(path.delimiter).flatMap(folder =>
    ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
      path.join(folder, name),
    ),
  );
  const executablePath =
    process.env.CHROMIUM ?? onPath.find(file => fs.existsSync(file));
  if (!executablePath) {
    throw new Error('Install Chromium, or set CHROMIUM to its path.');
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
    ],
  });
}

export const PHONE = {
  viewport: {width: 390, height: 844},
  timezoneId: 'Europe/Berlin',
  locale: 'en-GB',
};
export const SIDEWAYS = {width: 844, height: 390};
export const SMALL = {width: 320, height: 568};
