import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { Dimensions, Linking } from 'react-native';
import { App } from '@/App';
import { client } from '@/services/api/generated/client.gen';
import { queryClient } from '@/services/api/query-client';
import { clearSession, startSession } from '@/services/session-storage';
import { TEST_PASSWORD, type TestAccount } from '../../dev/test-api';

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

type RequestListener = (config: InternalAxiosRequestConfig) => unknown;

let isNetworkAvailable = true;
let requestListener: RequestListener | undefined;

client.instance.interceptors.request.use(async (config) => {
  if (!isNetworkAvailable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  await requestListener?.(config);
  return config;
});

// A garbage-collection timer would keep the test process alive.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  ...defaultOptions,
  queries: { ...defaultOptions.queries, gcTime: Infinity },
});

afterEach(async () => {
  await cleanupAsync();
  await clearSession();
  await AsyncStorage.clear();
  requestListener = undefined;
  setNetworkAvailable(true);
  onlineManager.setOnline(true);
});

/** While false, every request from the app fails as it does in airplane mode. */
export function setNetworkAvailable(isAvailable: boolean) {
  isNetworkAvailable = isAvailable;
}

/** The app's next POST request reaches the server, but times out in the app. */
export function dropNextPostResponse() {
  const interceptorId = client.instance.interceptors.response.use((response) => {
    if (response.config.method !== 'post') return response;
    client.instance.interceptors.response.eject(interceptorId);
    throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, response.config);
  });
}

/** Until the test ends, each request of the app waits for `listener`, and fails if that throws. */
export function interceptRequests(listener: RequestListener) {
  requestListener = listener;
}

function startApp(path: string) {
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `tailstead://${path}` : null);
  render(<App />);
}

/** Starts the app again with only what it stored on the device, at the deep link `path`. */
export function restartApp(path = '') {
  screen.unmount();
  queryClient.clear();
  startApp(path);
}

/** Starts the whole app against the test server, signed in as `account` if given, at the deep link `path`. */
export async function renderApp(account?: TestAccount, path = '') {
  if (account) await startSession({ ...account.session, token: account.token });
  startApp(path);
}

/** Calls the listeners that the app has added to a mocked React Native `emitter` during this test. */
export async function emitNativeEvent(emitter, event) {
  await act(async () => {
    for (const [, listener] of emitter.addEventListener.mock.calls) listener(event);
  });
}

export function openLink(path: string) {
  return emitNativeEvent(Linking, { url: `tailstead://${path}` });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function submitCredentials(account: TestAccount, password = TEST_PASSWORD) {
  await fillField('Email', account.session.user.email);
  await fillField('Password', password);
  await pressControl('Sign in');
}
