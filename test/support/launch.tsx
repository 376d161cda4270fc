// The one way to render screens: the real router and store, over stand-in services.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProvider } from '@/components/AppProvider';
import type { Services } from '@/src/services';
import type { Store } from '@/src/store/store';

import { storageWith } from './records';

/** 12:30 on Thursday 7 January 2027, wherever the tests run. */
export const NOW = new Date(2027, 0, 7, 12, 30).getTime();

interface Options extends Partial<Services> {
  url?: string | (() => string);
  now?: number;
  /** Logs data before the launch. The disclaimer is accepted unless `storage` is given. */
  fill?: (store: Store) => unknown;
}

/** Lets `ms` pass, with the timers and promises that fall due. */
export const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function launch({ url = '/', now = NOW, fill, ...given }: Options = {}) {
  const services = {
    storage: await storageWith(fill),
    sharing: { shareCsv: jest.fn(async () => 'opened'), removeFiles: jest.fn(async () => {}) },
    links: { open: jest.fn(async () => true) },
    ...given,
  };
  const app = renderRouter('app', {
    initialUrl: typeof url === 'string' ? url : url(),
    wrapper: ({ children }) => <AppProvider services={services}>{children}</AppProvider>,
  });
  jest.setSystemTime(now);
  await wait();
  return { ...services, path: () => app.getPathname(), quit: app.unmount };
}

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export const choose = (name: string | RegExp) => press(name, 'radio');

export const type = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);
