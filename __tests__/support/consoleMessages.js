import { format } from 'node:util';

// The SDK logs every denied request and dropped connection, which tests cause on purpose.
const FIREBASE_LOG_PATTERN = /^\[[^\]]+\] +@firebase\//;

let messages = [];
let allowedPatterns = [];

export function recordConsoleMessages() {
  messages = [];
  allowedPatterns = [FIREBASE_LOG_PATTERN];
  for (const level of ['error', 'warn']) {
    console[level] = (...values) => messages.push(format(...values));
  }
}

/** Lets the current test log errors and warnings that match pattern. */
export function allowConsoleMessage(pattern) {
  allowedPatterns.push(pattern);
}

export function assertNoConsoleMessages() {
  const unexpectedMessages = new Set(
    messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  );
  if (unexpectedMessages.size === 0) return;
  throw new Error(`Unexpected console output:\n\n${[...unexpectedMessages].join('\n\n')}`);
}
