import { screen } from '@testing-library/react-native';

import * as shortcuts from '@/components/today/Shortcuts';
import * as estimateCard from '@/components/window/EstimateCard';
import { launch, NOW, press } from '@/test/support/launch';
import { openWindow, storeOn } from '@/test/support/records';

const TITLE = 'This screen couldn’t be shown';
let id;
const fill = (store) => (id = openWindow(store, NOW));

const breakPart = (module, name) =>
  jest.spyOn(module, name).mockImplementation(() => {
    throw new Error('Can’t render');
  });

// React reports each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() =>
  [console.error, estimateCard.EstimateCard, shortcuts.Shortcuts].forEach((spy) =>
    spy.mockRestore?.(),
  ),
);

test('a render error keeps the tap that caused it, and leads back to Today', async () => {
  const { storage, path } = await launch({ fill });
  await press(/Window open/);
  breakPart(estimateCard, 'EstimateCard');
  await press(/^Tea/);
  expect(screen.getByText(TITLE)).toBeVisible();
  expect((await storeOn(storage)).getState().data.events).toMatchObject([{ type: 'tea' }]);

  await press('Go to Today');
  expect(screen.getByText(/2\.3 mg still open/)).toBeVisible();
  expect(path()).toBe('/');
});

test.each([
  ['a tap', () => launch({ fill }).then(() => press(/Window open/))],
  ['a link that launched the app', () => launch({ fill, url: () => `/window/${id}` })],
])('Today can be reached from a screen that keeps throwing, opened by %s', async (_, open) => {
  breakPart(estimateCard, 'EstimateCard');
  await open();
  await press('Go to Today');
  await press(/Window open/);
  await press('Go to Today');
  await press('Log iron');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeVisible();
});

test('if Today itself throws, it can be tried again', async () => {
  const broken = breakPart(shortcuts, 'Shortcuts');
  await launch({ fill });
  await press('Go to Today');
  expect(screen.getByText(TITLE)).toBeVisible();
  broken.mockRestore();
  await press('Go to Today');
  expect(screen.getByText('Window open')).toBeVisible();
});

test('the recovery screen says if a change isn’t saved yet', async () => {
  const { storage } = await launch({ fill });
  await press(/Window open/);
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));
  breakPart(estimateCard, 'EstimateCard');
  await press(/^Tea/);
  expect(screen.getByText(TITLE)).toBeVisible();
  expect(screen.getByText('Your latest change isn’t saved yet')).toBeVisible();
});
