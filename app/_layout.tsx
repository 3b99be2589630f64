export { AppLayout as default } from '../src/screens/app/AppLayout';
export { UnexpectedErrorScreen as ErrorBoundary } from '../src/screens/app/UnexpectedErrorScreen';
