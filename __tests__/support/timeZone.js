/** Sets the local time zone, such as 'America/Los_Angeles', until the current test ends. */
export function setTimeZone(timeZone) {
  globalThis.setProcessTimeZone(timeZone);
}

export function resetTimeZone() {
  setTimeZone('UTC');
}
