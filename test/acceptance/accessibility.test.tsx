import { isHiddenFromAccessibility, screen, within } from 'expo-router/testing-library';

import { openApp, pressButtons } from '../support/renderApp';

function describeControl(control) {
  const { role, accessibilityRole, accessibilityLabel } = control.props;
  return {
    hasRole: Boolean(role ?? accessibilityRole),
    hasName: Boolean(accessibilityLabel) || within(control).queryAllByText(/\w/).length > 0,
  };
}

test.each(['/', '/batch', '/batch?mode=select', '/document/[id]', '/share', '/settings', '/about'])(
  'every control on %s has a role and a name',
  async (url) => {
    await openApp(url, [['First page', 'Second page']]);

    const controls = screen.root.findAll(
      (element) =>
        typeof element.type === 'string' &&
        element.props.onClick &&
        !isHiddenFromAccessibility(element),
    );

    expect(controls.length).toBeGreaterThan(1);
    expect(controls.map(describeControl)).toEqual(
      controls.map(() => ({ hasRole: true, hasName: true })),
    );
  },
);

test('a screen reader cannot reach the screen behind a dialog', async () => {
  await openApp('/settings');

  await pressButtons('Port');

  expect(screen.queryByRole('button', { name: 'About' })).toBeNull();
});
