import { assertNoConsoleMessages, recordConsoleMessages } from '../consoleMessages';
import { fileTeardown, testTeardown } from '../teardown';
import { resetTimeZone } from '../timeZone';

jest.retryTimes(Number(process.env.TEST_RETRY_COUNT ?? 0), { logErrorsBeforeRetry: true });

resetTimeZone();

beforeEach(recordConsoleMessages);

afterEach(testTeardown.runCallbacks);
afterEach(resetTimeZone);
afterEach(assertNoConsoleMessages);

afterAll(fileTeardown.runCallbacks);
