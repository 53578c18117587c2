export const listFiles = async () => Object.keys(window.localStorage);

export async function readNewest(name, parse) {
  try {
    return parse(window.localStorage.getItem(name));
  } catch {
    return null;
  }
}

export const replaceFile = async (name, text) =>
  window.localStorage.setItem(name, text);
