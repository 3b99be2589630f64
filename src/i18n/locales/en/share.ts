export const share = {
  title: 'Share',
  live: 'Sharing',
  stop: 'Stop',
  address: {
    hint: 'Type this address into a browser',
    copy: 'Copy address',
    copied: 'Address copied',
    qrCode: 'QR code of the address',
  },
  keepOpen: {
    title: 'Keep this screen open',
    message: 'Anyone on this Wi-Fi can download now.',
  },
  help: {
    title: 'Page not opening?',
    sameNetwork: 'Put both devices on the same Wi-Fi network.',
    guestNetwork: 'Guest and public Wi-Fi often keep devices apart.',
    vpn: 'Turn off any VPN on both devices.',
    scheme: 'Type the whole address, starting with http://',
  },
  activity: {
    title: 'Activity',
    waiting: 'Waiting for a browser…',
    pageOpened: 'Page opened by {{clientIp}}',
    started: 'Download {{percent}}%',
    complete: 'Download complete',
    aborted: 'Download aborted',
    sizeProgress: '{{sent}} of {{total}}',
  },
  complete: {
    title: 'Transfer complete.',
    confirm: 'Clear these documents from the phone?',
    downloadedBy_one: '{{clientIp}} downloaded {{count, number}} document',
    downloadedBy_other: '{{clientIp}} downloaded {{count, number}} documents',
    countdown_one: 'Clearing these documents from the phone in {{count, number}} second.',
    countdown_other: 'Clearing these documents from the phone in {{count, number}} seconds.',
    failed: 'The documents could not be cleared, and are still on the phone.',
    keep: 'Keep',
  },
  checkingNetwork: {
    title: 'Checking Wi-Fi…',
    message: 'Your documents travel only over your own network.',
  },
  preparing: {
    title: 'Preparing the zip…',
    message: 'The address appears as soon as it is ready.',
  },
  paused: {
    title: 'Sharing paused',
    message: 'It carries on at the same address when you return to the app.',
  },
  noWifi: {
    title: 'Connect to a Wi-Fi network to share',
    message: 'Your phone and the other device need to be on the same network.',
  },
  empty: {
    title: 'Nothing to share',
    message: 'Take a photo of a document first.',
  },
  noPort: {
    title: 'Could not open a port',
    message:
      'Other apps are using this port and the ones after it. Try again, or choose another in Settings.',
    changePort: 'Change port',
  },
  noSpace: {
    title: 'Not enough space for the zip',
    message:
      'The zip needs {{required}}. Free up {{missing}} more, or share a few documents at a time.',
  },
  tooLarge: {
    title: 'Too much for one zip',
    message: 'A zip holds up to 4 GB. Share these documents in smaller groups.',
  },
  zipFailed: {
    title: 'The zip could not be created',
    message: 'Nothing has been deleted. Try again, or share a few documents at a time.',
  },
  serverCrashed: {
    title: 'Sharing stopped unexpectedly',
    message: 'Your documents are still on the phone.',
  },
  chooseDocuments: 'Choose documents',
};
