import { useEffect } from 'react';
import type { PhotoSaver, PlayerViewProps } from '../../src/native';
import type { FakePhone } from './fakePhone';

export function createFakePhotoSaver(phone: FakePhone): PhotoSaver {
  return {
    saveToPhotos: async path =>
      phone.setState(({ savedPhotoPaths }) => ({ savedPhotoPaths: [...savedPhotoPaths, path] })),
  };
}

/** Draws nothing, and records in `phone` what it would play. */
export function createFakePlayerView(phone: FakePhone): (props: PlayerViewProps) => null {
  return function FakePlayerView({ uri, isPaused, seekRequest }) {
    useEffect(() => {
      phone.setState({ playback: isPaused ? null : { uri, startTimeSec: seekRequest.timeSec } });
      return () => phone.setState({ playback: null });
    }, [uri, isPaused, seekRequest]);
    return null;
  };
}
