import { deviceRegistrationSchema } from '@salname/dataset/alerts';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';

import { PushUnavailableError } from '@/services/push';
import { useSettings } from '@/state/settings';

import { createFakePush } from '../../../../dev/push/fakePush';
import { createNodeApi } from '../../../../dev/testing/nodeApi';
import { renderApp } from '../../../../dev/testing/renderApp';
import { useAlertSettings, useAlertStatus } from './alertStores';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openSettings: jest.fn(async () => {}) }));

const API_URL = 'http://127.0.0.1';
const REGISTRATION_FAILED = /Tercihleriniz saklandı/;

/** Stands in for the backend's /devices routes. */
const handleRequest = jest.fn<Promise<Response>, [string, RequestInit]>();

beforeEach(() => {
  useAlertSettings.setState(useAlertSettings.getInitialState());
  useAlertStatus.setState(useAlertStatus.getInitialState());
  handleRequest.mockReset().mockResolvedValue(new Response(null, { status: 204 }));
  jest.mocked(AppState.addEventListener).mockClear();
});

async function launchApp(push = createFakePush()) {
  const fetch = async (url: string, init?: RequestInit) =>
    url.includes('/devices') ? handleRequest(url, init!) : new Response(null, { status: 503 });
  const app = await renderApp('/settings', { services: { push, api: { ...createNodeApi(API_URL), fetch } } });
  await findSwitch('Bildirim al');
  return app;
}

async function launchRegisteredApp(push = createFakePush()) {
  await launchApp(push);
  await toggleSwitch('Bildirim al');
  await waitFor(() => expect(useAlertSettings.getState().lastRegistration).not.toBeNull());
}

async function relaunchApp() {
  await screen.unmount();
  await launchApp();
}

async function returnToForeground() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));
}

function findSwitch(title: string) {
  return screen.findByRole('switch', { name: new RegExp(title) });
}

async function toggleSwitch(title: string) {
  await fireEvent.press(await findSwitch(title));
}

function getMethods() {
  return handleRequest.mock.calls.map(([, { method }]) => method);
}

function getLastRegistration() {
  return deviceRegistrationSchema.parse(JSON.parse(handleRequest.mock.lastCall![1].body as string));
}

test('asks for no permission and no token before the switch is turned on', async () => {
  const push = { ...createFakePush(), requestPermission: jest.fn(), getToken: jest.fn() };

  await launchApp(push);

  expect(push.requestPermission).not.toHaveBeenCalled();
  expect(push.getToken).not.toHaveBeenCalled();
});

test('turning alerts on registers the token for every topic', async () => {
  await launchRegisteredApp();

  expect(getLastRegistration()).toEqual({
    installId: expect.any(String),
    platform: 'ios',
    pushToken: 'fake-token-1',
    topics: ['appointments', 'legislation', 'gazette', 'news'],
    language: 'tr',
  });
});

test('a refusal turns the switch back off and offers the system settings', async () => {
  await launchApp(createFakePush('denied'));

  await toggleSwitch('Bildirim al');
  await fireEvent.press(await screen.findByRole('button', { name: 'Ayarları aç' }));

  await waitFor(async () => expect(await findSwitch('Bildirim al')).not.toBeChecked());
  expect(openSettings).toHaveBeenCalled();
});

test('a change of topics re-registers the same install', async () => {
  await launchRegisteredApp();
  const { installId } = getLastRegistration();

  await toggleSwitch('Resmî Gazete');

  const topics = ['appointments', 'legislation', 'news'];
  await waitFor(() => expect(getLastRegistration()).toMatchObject({ installId, topics }));
});

test('a change of language re-registers', async () => {
  await launchRegisteredApp();

  await act(async () => useSettings.setState({ language: 'en' }));

  await waitFor(() => expect(getLastRegistration().language).toBe('en'));
});

test('a new token re-registers when the app returns to the foreground', async () => {
  const push = createFakePush();
  await launchRegisteredApp(push);

  push.getToken = async () => 'fake-token-2';
  await returnToForeground();

  await waitFor(() => expect(getLastRegistration().pushToken).toBe('fake-token-2'));
});

test('an unchanged registration is not sent again at the next launch', async () => {
  await launchRegisteredApp();

  await relaunchApp();

  expect(getMethods()).toEqual(['POST']);
});

test('an unchanged registration is sent again after a day', async () => {
  await launchRegisteredApp();
  const { body, time } = useAlertSettings.getState().lastRegistration!;
  await act(async () => useAlertSettings.setState({ lastRegistration: { body, time: time - 25 * 3_600_000 } }));

  await returnToForeground();

  await waitFor(() => expect(getMethods()).toEqual(['POST', 'POST']));
});

describe('after a failed registration', () => {
  beforeEach(async () => {
    handleRequest.mockResolvedValueOnce(new Response(null, { status: 503 }));
    await launchApp();
    await toggleSwitch('Bildirim al');
    await screen.findByText(REGISTRATION_FAILED);
  });

  test('the switch stays on', async () => {
    expect(await findSwitch('Bildirim al')).toBeChecked();
  });

  test('the next launch registers', async () => {
    await relaunchApp();

    await waitFor(() => expect(screen.queryByText(REGISTRATION_FAILED)).toBeNull());
    expect(getMethods()).toEqual(['POST', 'POST']);
  });
});

test('turning alerts off deletes the registration and forgets the install id', async () => {
  await launchRegisteredApp();
  const { installId } = getLastRegistration();

  await toggleSwitch('Bildirim al');

  await waitFor(() => expect(useAlertSettings.getState().installId).toBeNull());
  expect(handleRequest.mock.lastCall).toMatchObject([`${API_URL}/devices/${installId}`, { method: 'DELETE' }]);
});

test('the DELETE waits for a slow POST', async () => {
  let finishPost!: (response: Response) => void;
  handleRequest.mockReturnValueOnce(new Promise((resolve) => (finishPost = resolve)));
  await launchApp();
  await toggleSwitch('Bildirim al');
  await findSwitch('Atamalar');
  await waitFor(async () => expect(await findSwitch('Bildirim al')).toBeEnabled());

  await toggleSwitch('Bildirim al');
  expect(getMethods()).toEqual(['POST']);
  finishPost(new Response(null, { status: 204 }));

  await waitFor(() => expect(getMethods()).toEqual(['POST', 'DELETE']));
});

test('a permission revoked in the system settings turns the switch off and unregisters', async () => {
  const push = createFakePush();
  await launchRegisteredApp(push);

  push.getToken = () => Promise.reject(new PushUnavailableError('denied'));
  await returnToForeground();

  await waitFor(() => expect(getMethods()).toEqual(['POST', 'DELETE']));
  expect(await findSwitch('Bildirim al')).not.toBeChecked();
});

test('a build without push credentials says that alerts are unavailable', async () => {
  await launchApp({ ...createFakePush(), getToken: () => Promise.reject(new PushUnavailableError('noCredentials')) });

  await toggleSwitch('Bildirim al');

  expect(await findSwitch('bildirimler kullanılamıyor')).toBeDisabled();
});

test('a build without a backend says that alerts are unavailable', async () => {
  await renderApp('/settings');

  expect(await findSwitch('bildirimler kullanılamıyor')).toBeDisabled();
});
