export const about = {
  title: 'About',
  version: 'Version {{appVersion}}',
  privacy: {
    title: 'Privacy',
    onDevice: {
      title: 'Your scans stay on this phone',
      message:
        'There is no account and no cloud. Scans are kept out of your gallery and your phone’s backups, so share them before you change phones or remove the app.',
    },
    sharing: {
      title: 'They leave only through Share',
      message:
        'While the Share screen is open, anyone on the same Wi-Fi can download them. The connection is not encrypted, so use a network that you trust.',
    },
    mlKit: {
      title: 'Text is recognised on the phone',
      message:
        'PageFerry uses Google’s ML Kit library, which sends usage metrics to Google, and never your images or text. On Android, “Scan a stack” runs in Google Play services, which downloads it on first use.',
    },
  },
  licences: {
    title: 'Open-source licences',
    packageCount_one: '{{count, number}} package',
    packageCount_other: '{{count, number}} packages',
  },
};
