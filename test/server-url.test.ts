import Constants from 'expo-constants';
import { getServerUrl } from '@/services/device/server-url';

afterEach(() => Reflect.deleteProperty(globalThis, 'location'));

it("uses the bundler's host in a development build without SERVER_URL", () => {
  Constants.expoConfig.extra = {};
  process.env.EXPO_PUBLIC_SERVER_PORT = '3000';
  globalThis.location = new URL('http://laptop.example:8081');

  expect(getServerUrl()).toBe('http://laptop.example:3000');
});

it('uses SERVER_URL without its trailing slash', () => {
  Constants.expoConfig.extra = { serverUrl: 'https://shelter.example/' };

  expect(getServerUrl()).toBe('https://shelter.example');
});
