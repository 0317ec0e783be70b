import { describeFilesIn } from './describe-files';

afterEach(() => jest.useRealTimers());

describeFilesIn('forms');
describeFilesIn('device');
