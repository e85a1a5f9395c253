import { render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { mockNativeLayers } from './support/mockNativeLayers';

const HEAVY_MODULES = [
  '@mhpdev/react-native-speech',
  '@modelcontextprotocol/sdk/client/index.js',
  'eld/medium',
  'llama.rn',
  'lowlight',
  'mathjs/number',
  'onnx-proto',
  'onnxruntime-react-native',
  'react-native-audio-api',
  'react-native-nitro-image',
  'unpdf',
  'unpdf/pdfjs',
  'whisper.rn/index',
];

const loadedModules = [];
for (const name of HEAVY_MODULES) {
  jest.doMock(name, () => loadedModules.push(name));
}
mockNativeLayers();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');

it('reaches Home from the phone entry point without loading a heavy module', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const [, getPhoneApp] = registerComponent.mock.calls.find(([name]) => name === 'Atoll');
  const PhoneApp = getPhoneApp();

  render(<PhoneApp />);
  await userEvent.press(await screen.findByText('Look around first', {}, { timeout: 20_000 }));

  expect(await screen.findByText('Scam Check')).toBeVisible();
  expect(loadedModules).toEqual([]);
});
