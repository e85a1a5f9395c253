// Node has no video decoder, so a test's video is a JSON file that lists its scenes.

import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { AppError, parseJson } from '../../src/common';
import { getAbsolutePath, type FileSystem, type FrameSampler } from '../../src/native';
import { drawSampleScene, SCENE_NAMES } from './drawSampleScene';

const videoSchema = z.object({
  durationSec: z.number(),
  width: z.number().default(64),
  height: z.number().default(36),
  /** In order. Each lasts until its `endSec`. */
  shots: z.array(z.object({ scene: z.enum(SCENE_NAMES), endSec: z.number() })),
});

async function readVideo(uri: string): Promise<z.infer<typeof videoSchema>> {
  const video = parseJson(await readFile(uri, 'utf8'), videoSchema);
  if (!video) throw new AppError('video_unsupported', `${uri} does not list scenes`);
  return video;
}

export function createFakeFrameSampler(fileSystem: FileSystem): FrameSampler {
  return {
    readDurationSec: async uri => (await readVideo(uri)).durationSec,
    async writeFrame(uri, timeSec, destinationPath) {
      const video = await readVideo(uri);
      const shot = video.shots.find(({ endSec }) => timeSec < endSec);
      if (!shot) throw new AppError('video_unsupported', `No frame at timeSec ${timeSec}`);
      await drawSampleScene(shot.scene, 0, video)
        .jpeg()
        .toFile(getAbsolutePath(fileSystem, destinationPath));
    },
  };
}
