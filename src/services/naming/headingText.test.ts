import { formatHeading } from './headingText';

describe('formatHeading', () => {
  test.each([
    ['Northwind Supplies Ltd.', 'Northwind Supplies Ltd'],
    ['Invoice No. 2027-014', 'Invoice No. 2027-014'],
    ['*** CAFÉ MÜLLER ***', 'Café Müller'],
    ['CVS PHARMACY', 'CVS Pharmacy'],
    ["WELCOME TO JOE'S DINER", "Joe's Diner"],
    ['IKEA', 'IKEA'],
    ['eBay', 'eBay'],
    ['洗涤说明', '洗涤说明'],
    ['किराया समझौता', 'किराया समझौता'],
  ])('formats "%s" as "%s"', (text, expectedHeading) => {
    expect(formatHeading(text)).toBe(expectedHeading);
  });

  test.each([
    ['the rest of a sentence', 'and the remaining balance'],
    ['a sentence', 'Please keep your receipt.'],
    ['a Japanese sentence', '一覧表の通りである。'],
    ['a hyphenated line', 'The tenant is respon-'],
    ['a label', 'Bill to:'],
    ['a web address', 'WWW.NORTHWIND.EXAMPLE'],
    ['a price', 'GRAND TOTAL 25.90'],
    ['a phone number', 'Tel 0123 456789'],
    ['a code', 'AF3BC9DE'],
    ['a salutation', 'Dear Ms Ellwood'],
    ['a page number', 'Page 2 of 3'],
    ['nine words', 'We Are Writing To You About Your Annual Fee'],
    ['61 characters', 'A'.repeat(61)],
  ])('rejects %s', (_reason, text) => {
    expect(formatHeading(text)).toBeNull();
  });
});
