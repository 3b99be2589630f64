export const batch = {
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
    unsent_one: '{{count, number}} has not been sent yet',
    unsent_other: '{{count, number}} have not been sent yet',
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
    message: 'All {{pageCount, number}} pages go into “{{title}}”, in the order they were scanned.',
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
};
