import { Platform } from 'react-native';
import { createOnnxBinding, type OnnxBinding } from '../inference/onnx/onnxBinding';

export function createPhoneOnnxBinding(): OnnxBinding {
  return createOnnxBinding({
    importRuntime: () => import('onnxruntime-react-native'),
    accelerator: Platform.OS === 'ios' ? 'coreml' : 'xnnpack',
  });
}
