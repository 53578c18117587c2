import {createHash} from 'node:crypto';
import {seasonFrom} from '../../../test/seasons.js';

/** The backend's two functions over fixture JSON. Set `failure` to make both throw. */
export function standInBackend(season = seasonFrom()) {
  const backend = {
    season,
    liveRows: [],
    failure: null,
    tamper: reply => reply,
    getSeason: jest.fn(async (_year, knownEtag) => {
      failIfSet();
      const reply = backend.tamper(backend.season.reply());
      const etag = createHash('sha1')
        .update(JSON.stringify(reply))
        .digest('hex');
      return etag === knownEtag ? {unchanged: true} : {reply, etag};
    }),
    getLive: jest.fn(async () => {
      failIfSet();
      return backend.liveRows;
    }),
  };
  function failIfSet() {
    if (backend.failure) {
      throw new Error(backend.failure);
    }
  }
  return backend;
}
