import { Platform } from 'react-native';
import { createOnnxBinding, type OnnxBinding } from '../inference/onnx/onnxBinding';

export function createPhoneOnnxBinding(): OnnxBinding {
  const binding = createOnnxBinding({
    importRuntime: () => import('onnxruntime-react-native'),
    accelerator: Platform.OS === 'ios' ? 'coreml' : 'xnnpack',
  });
  return {
    // The native side parses the whole ArrayBuffer of an encoded model, and protobufjs returns a
    // small model as a view into a shared one.
    createSession: (model, options) =>
      binding.createSession(typeof model === 'string' ? model : new Uint8Array(model), options),
  };
}
