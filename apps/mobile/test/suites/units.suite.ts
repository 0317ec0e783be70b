import { describeFilesIn } from './describe-files';

afterEach(() => jest.useRealTimers());

describeFilesIn('forms');
// That one sets up the globals before the HTTP library loads, so it runs by itself.
describeFilesIn('device', (name) => name !== 'platform.test.ts');
