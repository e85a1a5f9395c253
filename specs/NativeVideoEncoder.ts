import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Encodes JPEG files of one size as an H.264 MP4. Paths are absolute. */
  encodeVideo(framePaths: string[], frameRate: number, outputPath: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeVideoEncoder');
