import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { mockNativeLayers } from './support/mockNativeLayers';

const HEAVY_MODULES = [
  '@huggingface/tokenizers',
  '@modelcontextprotocol/sdk/client/index.js',
  'eld/medium',
  'llama.rn',
  'mathjs/number',
  'onnx-proto',
  'onnxruntime-react-native',
  'unpdf',
  'whisper.rn/index',
];

const loadedModules = [];
for (const name of HEAVY_MODULES) {
  jest.doMock(name, () => loadedModules.push(name), { virtual: true });
}
mockNativeLayers();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');

it('reaches Home from the phone entry point without loading a heavy module', async () => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const [, getPhoneApp] = registerComponent.mock.calls.find(([name]) => name === 'Atoll');
  const PhoneApp = getPhoneApp();

  render(<PhoneApp />);

  expect(await screen.findByText('Picked for this phone', {}, { timeout: 20_000 })).toBeVisible();
  expect(loadedModules).toEqual([]);
});
