import {randomBytes} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const tokenFile = settings =>
  path.join(settings.dataDir, 'operator-token');

export function findToken(settings) {
  const file = tokenFile(settings);
  return (
    settings.operatorToken ??
    ((fs.existsSync(file) && fs.readFileSync(file, 'utf8').trim()) || null)
  );
}

export function findOrMakeToken(settings) {
  let token = findToken(settings);
  if (!token) {
    token = randomBytes(32).toString('hex');
    fs.writeFileSync(tokenFile(settings), `${token}\n`, {mode: 0o600});
  }
  return token;
}
