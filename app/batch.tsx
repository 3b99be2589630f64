export { BatchScreen as default } from '../src/screens/batch/BatchScreen';
