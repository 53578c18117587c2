import path from 'node:path';
import {Refusal} from './Refusal.js';

export function readSettings(env = process.env) {
  const port = env.PORT || '3000';
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Refusal(`PORT must be a number up to 65535, not "${port}"`);
  }
  return {
    port: Number(port),
    host: env.HOST || '127.0.0.1',
    dataDir: path.resolve(env.DATA_DIR || 'f1-calendar-data'),
    databaseUrl: env.DATABASE_URL || null,
    operatorToken: env.OPERATOR_TOKEN?.trim() || null,
  };
}

/** Where this machine reaches a backend that listens on `host`. */
export function localUrl({host, port}) {
  const reachable = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
  return `http://${
    reachable.includes(':') ? `[${reachable}]` : reachable
  }:${port}`;
}
