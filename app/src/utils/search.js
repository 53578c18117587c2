const fold = text =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’#.]/g, '')
    .toLowerCase();

/** A test for `{words, number}`: every word of `query` must be in the words, or be the number. Case and accents do not count. */
export function matcherFor(query) {
  const terms = fold(query).split(/\s+/).filter(Boolean);
  return ({words, number}) =>
    terms.every(term => fold(words).includes(term) || Number(term) === number);
}
