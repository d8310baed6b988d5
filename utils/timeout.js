/** Settles as promise does, or rejects after timeoutMs. The work behind promise is not canceled. */
export function rejectAfterTimeout(promise, timeoutMs) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    const error = new Error(`promise did not settle within ${timeoutMs} ms`);
    timeoutId = setTimeout(() => reject(error), timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timeoutId));
}
