import '../screens/support';
import { describeFilesIn } from './describe-files';

describeFilesIn('screens');
