import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';

import { launch, press } from '@/test/support/launch';

const URLS = readdirSync('app', { recursive: true })
  .filter((file) => /^[a-z].*\.tsx$/.test(file))
  .map((file) =>
    `/${file}`
      .replaceAll('\\', '/')
      .replace(/(index)?\.tsx$/, '')
      .replace('[id]', 'gone'),
  );

const acceptedOldModel = (store) =>
  store.commit({
    collection: 'meta',
    put: [{ id: 'meta', disclaimerAcceptedVersion: '0.9', modelVersion: '0.9' }],
  });

test.each([...URLS, '/nowhere'])(
  'after a model change, a link to %s shows the disclaimer first',
  async (url) => {
    await launch({ url, fill: acceptedOldModel });
    expect(screen.getByText('The calculation has been updated')).toBeVisible();
    await press('I understand');
    expect(screen.getByText('No iron logged today')).toBeVisible();
  },
);

test.each(['/nowhere', '/donations/edit', ...URLS.filter((url) => url.endsWith('gone'))])(
  '%s shows a calm page with a way home',
  async (url) => {
    await launch({ url });
    expect(screen.getByText(/isn’t here$/)).toBeVisible();
    await press('Go to Today');
    expect(screen.getByText('No iron logged today')).toBeVisible();
  },
);

test.each([
  ['/calculator', 'Keep iron away from children: an overdose can be fatal.'],
  ['/method', '2.3 mg'],
  ['/method', /Spinach, Swiss chard: low phytate, high polyphenols/],
])('%s shows %s', async (url, words) => {
  await launch({ url });
  expect(screen.getByText(words)).toBeVisible();
});
