/** Returns a version 4 UUID. crypto.randomUUID is missing on a page opened by its LAN address. */
export function createId() {
  const createHexDigit = () => (crypto.getRandomValues(new Uint8Array(1))[0] % 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replaceAll('x', createHexDigit);
}
