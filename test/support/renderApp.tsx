import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { BackHandler, Dimensions } from 'react-native';

import { AppProviders } from '../../src/AppProviders';
import { startTestApp, type TestApp } from './testApp';

// The Reanimated mock that expo-router installs lacks this hook.
Object.assign(jest.requireMock('react-native-reanimated'), {
  useReducedMotion: jest.fn(() => false),
});

/** Longer than any transition, and shorter than a snackbar or a step of the countdown. */
const SETTLE_DURATION_MS = 400;

const PHONE_METRICS = { width: 390, height: 844, scale: 3, fontScale: 1 };

afterEach(() => jest.useRealTimers());

/** Runs `action`, then lets promises, timers and rendering catch up for `durationMs`. */
export async function runAndSettle(
  action = (): unknown => undefined,
  durationMs = SETTLE_DURATION_MS,
) {
  await act(async () => void action());
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on the stores of `app`, as if the system had opened `launchUrl`. */
export async function launchApp(app, launchUrl = '/') {
  Dimensions.set({ window: PHONE_METRICS, screen: PHONE_METRICS });
  renderRouter('./app', {
    initialUrl: launchUrl,
    wrapper: ({ children }) => <AppProviders app={app}>{children}</AppProviders>,
  });
  await runAndSettle();
}

/** Launches `app` and navigates from Scan to `href`. */
export async function renderApp(app: TestApp, href = '/') {
  await launchApp(app);
  if (href !== '/') await runAndSettle(() => router.navigate(href));
}

/** Starts and renders an app. Each of `documents` is the text of its page, or of its pages. */
export async function openApp(href = '/', documents: (string | string[])[] = []) {
  const app = await startTestApp();
  for (const pages of documents) await app.scanDocument(...[pages].flat());
  await renderApp(app, href.replace('[id]', app.getDocuments()[0]?.id));
  return app;
}

/** Of several controls with one name, presses the topmost. */
export function pressControl(name: string | RegExp, role = 'button') {
  return runAndSettle(() => fireEvent.press(screen.getAllByRole(role, { name }).at(-1)));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressControl(name);
}

export function enterText(label: string, text: string) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export function expectBadgeCount(count: number) {
  const badge = screen.getByRole('button', { name: /^Share \d+ documents?$/ });
  expect(badge).toHaveTextContent(new RegExp(`^${count}document`));
}

/** Sends a request from another device's browser, and lets the screen react to it. */
export async function sendRequest({ adapters }: TestApp, path: string) {
  let response;
  await runAndSettle(() => (response = adapters.transferServer.sendRequest(path)));
  return response;
}

/** Call before rendering. Returns a function that presses Android's back button. */
export function spyOnBackButton() {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  return () => runAndSettle(() => handlers.some((handler) => handler()));
}
