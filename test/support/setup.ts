import http from 'node:http';
import './native-modules';
import { configure } from '@testing-library/react-native';

// An idle keep-alive socket would outlive the test file.
http.globalAgent = new http.Agent({ keepAlive: false });

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive between act() scopes, so React's warning about that does not apply.
const logError = console.error;
console.error = (message, ...values) => {
  if (!/not wrapped in act|not configured to support act/.test(String(message))) logError(message, ...values);
};

// React Native's FormData reads a `{ uri, name, type }` part from the device's file system and percent-encodes
// its name; Node's needs a Blob.
const NodeFormData = globalThis.FormData;
globalThis.FormData = class extends NodeFormData {
  append(name, value) {
    if (!value?.uri) return super.append(name, value);
    const { deviceFiles } = jest.requireMock('expo-file-system');
    super.append(
      name,
      new Blob([deviceFiles.get(value.uri)], { type: value.type }),
      encodeURIComponent(value.name),
    );
  }
};
