export const scan = {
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
    message: 'A page of {{title}} cannot be searched. Open it to retry, rotate or retake the page.',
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
        'PageFerry needs the camera to photograph your documents. The photos stay on this phone.',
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
};
