/** Each name has a page in source/, and a generated NAME.jpg and NAME.ocr.json beside this file. */
export const SAMPLE_LABELS = {
  invoice: 'Invoice',
  letter: 'Letter',
  receipt: 'Receipt',
  form: 'Form',
  'tenancy-1': 'Tenancy 1',
  'tenancy-2': 'Tenancy 2',
  'tenancy-3': 'Tenancy 3',
  'boiler-report': 'Boiler report',
  statement: 'Statement',
  drawing: 'No text',
};

export type SampleName = keyof typeof SAMPLE_LABELS;

export const SAMPLE_NAMES = Object.keys(SAMPLE_LABELS) as SampleName[];
