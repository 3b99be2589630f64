export { DocumentScreen as default } from '../../src/screens/document/DocumentScreen';
