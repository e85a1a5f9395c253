import { NativeModules } from 'react-native';
import { buildChannelOrderModel } from '../inference/onnx/imageLayers';
import { createPhoneOnnxBinding } from './phoneOnnxBinding';

it('gives the native runtime an ArrayBuffer that holds only the encoded model', async () => {
  const loadModel = jest.fn();
  NativeModules.Onnxruntime = {};
  globalThis.OrtApi = {
    listSupportedBackends: () => [{ name: 'cpu' }],
    initOrtOnce: () => undefined,
    createInferenceSession: () => ({ loadModel, inputMetadata: [], outputMetadata: [] }),
  };
  const model = buildChannelOrderModel('BGRA');

  await createPhoneOnnxBinding().createSession(model, {});

  const [buffer] = loadModel.mock.calls[0];
  expect([...new Uint8Array(buffer)]).toEqual([...model]);
});
