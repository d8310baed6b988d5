import { httpsCallable } from 'firebase/functions';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Calls the Cloud Function functionName. A refusal rejects with its cause in error.details.reason. */
export async function callFunction(
  functions,
  functionName,
  request,
  timeoutMs = DEFAULT_TIMEOUT_MS,
) {
  const response = await httpsCallable(functions, functionName, { timeout: timeoutMs })(request);
  return response.data;
}
