import { SCAN_QUALITIES } from '../../model/settings';
import { applySizeLimit } from '../../platform/imageProcessor';
import { PAGE_ENCODINGS } from './scanQuality';

const A4_WIDTH_INCHES = 8.27;
const RECEIPT_WIDTH_INCHES = 3.15;

test.each([
  ['compact', 150],
  ['standard', 200],
  ['high', 300],
] as const)('%s quality stores an A4 page at %d dpi', (quality, expectedDpi) => {
  const { width } = applySizeLimit(
    { width: 4200, height: 5940 },
    PAGE_ENCODINGS[quality].sizeLimit,
  );

  expect(Math.round(width / A4_WIDTH_INCHES)).toBe(expectedDpi);
});

test('standard quality keeps an 80 by 640 mm receipt above 200 dpi', () => {
  const { width } = applySizeLimit(
    { width: 1000, height: 8000 },
    PAGE_ENCODINGS.standard.sizeLimit,
  );

  expect(width / RECEIPT_WIDTH_INCHES).toBeGreaterThan(200);
});

test.each(SCAN_QUALITIES)('%s quality does not enlarge a small image', (quality) => {
  const size = { width: 640, height: 480 };

  expect(applySizeLimit(size, PAGE_ENCODINGS[quality].sizeLimit)).toEqual(size);
});
