/** A web address stays as it is. Anything else names a file in the backend's photos folder. */
export function pictureAddress(picture, backendAddress) {
  if (/^https?:\/\//i.test(picture)) {
    return picture;
  }
  const file = picture.replace(/^\/?photos\//, '');
  // A name may come already escaped, as it would be copied from a browser.
  return `${backendAddress}/photos/${encodeURI(file).replace(
    /%25([\da-f]{2})/gi,
    '%$1',
  )}`;
}
