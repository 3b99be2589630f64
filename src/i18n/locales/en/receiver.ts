export const receiver = {
  title: 'Scans, {{date}}',
  zipHint: 'Straight from the phone, over your Wi-Fi',
  downloadAll: 'Download all (zip)',
  filesHeading: 'Or one at a time',
  keepOpenTitle: 'Keep PageFerry open on the phone',
  keepOpenBody: 'These links work while its Share screen is showing.',
  browserWarningTitle: 'If your browser asks, choose Keep',
  browserWarningBody: 'This page uses plain HTTP. The files never leave your local network.',
  notFoundTitle: 'Page not found',
  notFoundHeading: 'Nothing at this address',
  notFoundBody: 'The address may be mistyped, or the document is no longer being shared.',
  showDocuments: 'See shared documents',
};
