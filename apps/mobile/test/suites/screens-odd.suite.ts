import '../screens/support';
import { describeFilesIn } from './describe-files';

describeFilesIn('screens', (_, index) => index % 2 === 1);
