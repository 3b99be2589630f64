import { openURL } from 'expo-linking';
import { composeAsync } from 'expo-mail-composer';

import { mailComposer } from './mailComposer';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));

const DRAFT = { recipient: 'help@app.example', subject: 'Q&A', body: 'Version 1\nPixel 9' };

beforeEach(() => jest.mocked(openURL).mockReset());

describe('with the system composer', () => {
  beforeEach(() => (composeAsync as jest.Mock).mockResolvedValue({ status: 'cancelled' }));

  test('opens the draft', async () => {
    expect(await mailComposer.composeMail(DRAFT)).toBe('opened');
    expect(composeAsync).toHaveBeenLastCalledWith({
      recipients: [DRAFT.recipient],
      subject: DRAFT.subject,
      body: DRAFT.body,
    });
  });

  test('opens no link after the user discards the draft', async () => {
    await mailComposer.composeMail(DRAFT);

    expect(openURL).not.toHaveBeenCalled();
  });
});

describe('without the system composer', () => {
  beforeEach(() => {
    jest.mocked(composeAsync).mockRejectedValue(new Error('Mail services are not available'));
  });

  test('opens an encoded mailto link', async () => {
    expect(await mailComposer.composeMail(DRAFT)).toBe('opened');
    expect(openURL).toHaveBeenCalledWith(
      'mailto:help@app.example?subject=Q%26A&body=Version%201%0D%0APixel%209',
    );
  });

  test('is unavailable when no app handles the link', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL'));

    expect(await mailComposer.composeMail(DRAFT)).toBe('unavailable');
  });
});
