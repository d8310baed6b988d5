import { assertNoConsoleMessages, recordConsoleMessages } from '../consoleMessages';
import { fileTeardown, testTeardown } from '../teardown';
import { resetTimeZone } from '../timeZone';

resetTimeZone();

beforeEach(recordConsoleMessages);

afterEach(testTeardown.runCallbacks);
afterEach(resetTimeZone);
afterEach(assertNoConsoleMessages);

afterAll(fileTeardown.runCallbacks);
