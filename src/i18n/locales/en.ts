export const en = {
  common: {
    appName: 'PageFerry',
    back: 'Back',
    backToScan: 'Back to Scan',
    cancel: 'Cancel',
    clear: 'Clear',
    close: 'Close',
    delete: 'Delete',
    rename: 'Rename',
    retry: 'Retry',
    save: 'Save',
    share: 'Share',
    tryAgain: 'Try again',
    saveFailed: 'That change could not be saved. Free up some storage and try again.',
    documentCount_one: '{{count, number}} document',
    documentCount_other: '{{count, number}} documents',
    pageCount_one: '{{count, number}} page',
    pageCount_other: '{{count, number}} pages',
    pdfCount_one: '{{count, number}} PDF',
    pdfCount_other: '{{count, number}} PDFs',
    position: '{{position, number}} of {{total, number}}',
    today: 'Today, {{time}}',
    yesterday: 'Yesterday, {{time}}',
    dateAndTime: '{{date}}, {{time}}',
    storageUnreadable: {
      title: 'Your scans could not be opened',
      message:
        'Nothing has been deleted. Try again, and restart the phone if this keeps happening.',
    },
    unexpectedError: {
      title: 'Something went wrong',
      message: 'Your scans are safe. Restart to carry on where you left off.',
      restart: 'Restart',
    },
    unknownRoute: {
      title: 'There is nothing here',
      message: 'That link does not lead to a screen in PageFerry.',
    },
  },
  scan: {
    tagline: 'Scans stay on your phone',
    badge: {
      unit_one: 'document',
      unit_other: 'documents',
      empty: 'Nothing to share yet',
      totalSize: '{{size}} in total',
      label_one: 'Share {{count, number}} document',
      label_other: 'Share {{count, number}} documents',
    },
    firstLaunch: {
      title: 'Take a photo of a document',
      message: 'It becomes a searchable PDF that any browser on your Wi-Fi can download.',
    },
    takePhoto: 'Take a photo',
    scanStack: 'Scan a stack',
    import: 'Import',
    latest: 'Latest',
    seeAll: 'See all',
    addPageTo: 'Add a page to {{title}}',
    pdfSaved: 'PDF saved',
    stage: {
      recognizing: 'Recognising text…',
      creatingPdf: 'Creating PDF…',
    },
    savedWithoutText: {
      title: 'Saved without text',
      message:
        'A page of {{title}} cannot be searched. Open it to retry, rotate or retake the page.',
      open: 'Open',
    },
    failure: {
      title_one: '{{count, number}} photo was not saved as a PDF',
      title_other: '{{count, number}} photos were not saved as PDFs',
      unreadableImage: 'The file is empty, damaged or not a picture.',
      saveFailed: 'The phone may be out of storage. Free up some space, then retry.',
      batchFull: 'The batch is full. Share and clear some documents, then retry.',
      interrupted: 'The app closed several times before it could finish.',
      discard: 'Discard',
      discardTitle_one: 'Discard {{count, number}} photo?',
      discardTitle_other: 'Discard {{count, number}} photos?',
      discardMessage: 'You will need to scan the paper again.',
    },
    grouping: {
      title: 'How should these pages be saved?',
      onePdf: 'One PDF',
      onePdfHint: 'For a contract, a letter or a report',
      pdfPerPage: 'A PDF per page',
      pdfPerPageHint: 'For receipts, invoices or loose sheets',
    },
    blocker: {
      cameraDenied: {
        title: 'Camera access is off',
        message:
          'PageFerry needs the camera to photograph your documents. Allow it in the system settings to start scanning.',
      },
      cameraUnavailable: {
        title: 'The camera could not be opened',
        message:
          'Another app may be using it, or this device has no camera app. You can import photos instead.',
      },
      scannerUnavailable: {
        title: 'The stack scanner is not available',
        message:
          'This device could not start it. You can still photograph each page with the camera.',
      },
      photoPickerUnavailable: {
        title: 'Your photos could not be opened',
        message: 'If they are stored online, download them first. You can also use the camera.',
      },
      storageAlmostFull: {
        title: 'Storage almost full',
        message:
          'Scanning needs at least {{size}} of free space. Delete some documents or other files, then try again.',
      },
      batchFull: {
        title: 'The batch is full',
        message:
          'A batch holds {{maxBatchPages, number}} pages. Share and clear it to keep scanning.',
      },
      documentFull: {
        title: 'This document is full',
        message: 'A document holds {{maxDocumentPages, number}} pages. Carry on in a new one.',
      },
      openSettings: 'Open settings',
      openBatch: 'Open Batch',
      newDocument: 'New document',
    },
  },
  batch: {
    title: 'Batch',
    matchCount_one: '{{matchCount, number}} of {{count, number}} document',
    matchCount_other: '{{matchCount, number}} of {{count, number}} documents',
    search: 'Search titles and text',
    clearSearch: 'Clear search',
    status: {
      pending: 'Recognising text…',
      done: 'Searchable',
      failed: 'No text found',
      partial: 'Partly searchable',
      sent: 'Sent',
    },
    rowActions: 'Actions for {{title}}',
    empty: {
      title: 'No scans yet',
      message: 'The documents that you photograph appear here, ready to search and share.',
    },
    noMatches: {
      title: 'No matches',
      message: 'No title or recognised text contains “{{query}}”.',
      showAll: 'Show all documents',
    },
    clear: {
      action: 'Clear batch',
      title: 'Clear batch?',
    },
    delete: {
      title: 'Delete “{{title}}”?',
      selectionTitle: 'Delete the selection?',
      message_one: 'This removes {{count, number}} document from the phone for good.',
      message_other: 'This removes {{count, number}} documents from the phone for good.',
      unsent_one: '{{count, number}} document has not been sent',
      unsent_other: '{{count, number}} documents have not been sent',
    },
    rename: {
      title: 'Rename document',
      label: 'Title',
      suggestions: 'Suggestions',
      empty: 'Enter a title.',
      tooLong: 'Use {{maxLength}} characters or fewer.',
    },
    selection: {
      start: 'Select',
      finish: 'Done',
      selectAll: 'Select all',
      selectNone: 'Select none',
      title_one: '{{count, number}} selected',
      title_other: '{{count, number}} selected',
      hint: 'Tap documents to select them',
    },
    merge: {
      action: 'Merge',
      title: 'Merge into one PDF?',
      message:
        'All {{pageCount, number}} pages go into “{{title}}”, in the order they were scanned.',
      tooManyPages:
        'A document holds {{maxPages, number}} pages, and these have {{pageCount, number}}. Select fewer.',
    },
    names: {
      action: 'Suggest names',
      reading: 'Reading headings and dates…',
      applying: 'Renaming…',
      summary:
        'Found for {{foundCount, number}} of {{total, number}}. Titles that you typed stay as they are.',
      apply_one: 'Apply {{count, number}} name',
      apply_other: 'Apply {{count, number}} names',
      none: {
        title: 'No names to suggest',
        message: 'These documents already have names, or have no clear heading.',
      },
    },
  },
  document: {
    renameLabel: 'Rename {{title}}',
    deleteDocument: 'Delete document',
    pageLabel: 'Page {{position, number}} of {{total, number}}',
    text: {
      title: 'Text',
      titleWithPage: 'Text · page {{position, number}} of {{total, number}}',
      copy: 'Copy text',
      copyAll: 'Copy the document’s text',
      copied: 'Text copied',
      expand: 'Show more text',
      collapse: 'Show the page',
      failed: 'This page is saved, but cannot be searched. Retry, or try Rotate or Language.',
      stillEmpty: 'No text was found this time.',
    },
    addPage: 'Add page',
    addingPage: 'Adding a page…',
    rotate: 'Rotate',
    more: 'More',
    language: {
      action: 'Language',
      title: 'Recognise text again',
      message: 'If the text looks wrong, choose the script that the document is printed in.',
    },
    reorder: {
      action: 'Reorder',
      title: 'Reorder pages',
      hint: 'Tap a page, then move it with the arrows.',
      first: 'Move to the start',
      earlier: 'Move earlier',
      later: 'Move later',
      last: 'Move to the end',
    },
    retake: 'Retake this page',
    split: {
      action: 'Split from this page',
      hint: 'This page and those after it become a new document',
      done: 'The pages are now a new document in Batch.',
    },
    deletePage: {
      action: 'Delete this page',
      title: 'Delete page {{position, number}}?',
      message: 'This removes the page from the document for good.',
    },
    notFound: {
      title: 'Document not found',
      message: 'It has been deleted, or merged into another document.',
    },
  },
  share: {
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
  },
  settings: {
    title: 'Settings',
    sections: { scanning: 'Scanning', sharing: 'Sharing', app: 'App' },
    appliesToNewScans: 'Applies to new scans.',
    ocrScript: {
      title: 'Text language',
      auto: { label: 'Automatic', hint: 'Starts from your phone’s languages' },
      latin: { label: 'Latin', hint: 'English, Deutsch, Español, Polski…' },
      chinese: { label: 'Chinese', hint: '中文' },
      japanese: { label: 'Japanese', hint: '日本語' },
      korean: { label: 'Korean', hint: '한국어' },
      devanagari: { label: 'Devanagari', hint: 'हिन्दी, मराठी, नेपाली' },
    },
    scanQuality: {
      title: 'Scan quality',
      compact: { label: 'Compact', hint: 'The smallest files, good for email' },
      standard: { label: 'Standard', hint: 'Sharp text, about 200 dpi on A4' },
      high: { label: 'High', hint: 'For small print and pictures' },
    },
    paperSize: {
      title: 'Paper size',
      a4: { label: 'A4', hint: '210 × 297 mm' },
      letter: { label: 'Letter', hint: '8.5 × 11 in' },
    },
    port: {
      title: 'Port',
      message: 'The number at the end of the address. If it is busy, the next free one is used.',
      label: 'Port number',
      invalid: 'Enter a number from {{minPort}} to {{maxPort}}.',
    },
    autoClear: {
      title: 'Clear after download',
      offHint: 'When off, the app asks each time',
      onHint: 'After a countdown that you can cancel',
    },
    appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
    language: { title: 'App language', system: 'System' },
    report: {
      title: 'Report a problem',
      subject: 'PageFerry problem report',
      body: 'What happened?\n\n\n\nApp version: {{appVersion}}\nDevice: {{modelName}}, {{systemVersion}}',
      noMailTitle: 'No mail app found',
      noMailMessage: 'Write to us from any device at this address.',
    },
  },
  about: {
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
  },
  receiver: {
    title: 'Scans, {{date}}',
    zipHint: 'Straight from the phone, over your Wi-Fi',
    downloadAll: 'Download all (zip)',
    filesHeading_one: 'Or just the PDF',
    filesHeading_other: 'Or one at a time',
    keepOpenTitle: 'Keep PageFerry open on the phone',
    keepOpenBody: 'These links work while its Share screen is showing.',
    browserWarningTitle: 'If your browser asks, choose Keep',
    browserWarningBody: 'Files use plain HTTP and stay on your network.',
    notFoundTitle: 'Page not found',
    notFoundHeading: 'Nothing at this address',
    notFoundBody: 'The address may be mistyped, or the document is no longer being shared.',
    showDocuments: 'See shared documents',
  },
  // iOS shows these in its permission prompts. Prebuild does not escape straight double quotes.
  permissions: {
    camera: 'PageFerry uses the camera to photograph your documents and turn them into PDFs.',
    localNetwork:
      'PageFerry lets a browser on your Wi-Fi network download the PDFs that you share.',
  },
};
