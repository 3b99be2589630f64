export { UnknownRouteScreen as default } from '../src/screens/app/UnknownRouteScreen';
