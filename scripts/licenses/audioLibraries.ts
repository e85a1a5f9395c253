// What react-native-audio-api compiles in, or downloads during a phone build.

import { appendTerms, readSourceNotice, readTextFile, type License } from './licenseText';

const SOURCE_DIRECTORY = 'node_modules/react-native-audio-api/common/cpp/audioapi';
const BSD_END_TEXT = 'SUCH DAMAGE';

function readNotice(path: string, startText: string, endText: string): string {
  return readSourceNotice(`${SOURCE_DIRECTORY}/${path}`, startText, endText);
}

/** The LGPL requires this notice, its own text, and access to the source of the exact version. */
function describeFfmpeg(): License {
  const versionPath = `${SOURCE_DIRECTORY}/external/include_ffmpeg/libavutil/ffversion.h`;
  const version = /FFMPEG_VERSION "(.+)"/.exec(readTextFile(versionPath))?.[1];
  if (!version) throw new Error(`${versionPath} does not define FFMPEG_VERSION`);
  const notice = [
    `Atoll uses libavcodec, libavformat, libavutil and libswresample of FFmpeg ${version} under the GNU Lesser General Public License, version 2.1 or later. Copyright (c) the FFmpeg developers.`,
    `They are linked dynamically, and you may replace them. FFmpeg’s source is at https://ffmpeg.org/releases/ffmpeg-${version}.tar.xz, and these builds come from https://github.com/software-mansion-labs/rn-audio-libs.`,
  ].join('\n\n');
  return { name: 'FFmpeg', license: 'LGPL-2.1-or-later', text: appendTerms(notice, 'LGPL-2.1') };
}

function describeXiphLibrary(name: string, headerPath: string): License {
  const notice = readNotice(`external/include/${headerPath}`, '(C) COPYRIGHT', 'xiph.org');
  return { name, license: 'BSD-3-Clause', text: appendTerms(notice, 'BSD-3-Clause-Xiph') };
}

export function listAudioLibraries(): License[] {
  const webKitNotices = [
    'core/effects/BiquadFilterNode.h',
    'core/effects/IIRFilterNode.cpp',
    'core/effects/PeriodicWave.h',
    'dsp/VectorMath.cpp',
  ].map(path => readNotice(path, 'Copyright', BSD_END_TEXT));
  return [
    describeFfmpeg(),
    {
      name: 'Opus',
      license: 'BSD',
      text: readNotice('external/include/opus/opus.h', 'Copyright', BSD_END_TEXT),
    },
    describeXiphLibrary('Opusfile', 'opusfile/opusfile.h'),
    describeXiphLibrary('Ogg', 'ogg/ogg.h'),
    describeXiphLibrary('Vorbis', 'vorbis/vorbisfile.h'),
    {
      name: 'miniaudio',
      license: 'MIT-0',
      text: readNotice('libs/miniaudio/miniaudio.h', 'Copyright 2023 David Reid', 'SOFTWARE.'),
    },
    {
      name: 'PFFFT',
      license: 'FFTPACK',
      text: readNotice('dsp/r8brain/fft/pffft_double.c', 'Copyright', 'SOFTWARE.'),
    },
    {
      name: 'r8brain-free-src',
      license: 'MIT',
      text: [
        readNotice('dsp/r8brain/r8bbase.h', 'The MIT License', 'Voxengo"'),
        readNotice('dsp/r8brain/fft/fft4g.h', 'Functions from the FFT package', 'fft.html'),
      ].join('\n\n'),
    },
    {
      name: 'ConcurrentQueue',
      license: 'BSD-2-Clause',
      text: readNotice('libs/concurrentqueue/concurrentqueue.h', 'Copyright', BSD_END_TEXT),
    },
    {
      name: 'cpp-base64',
      license: 'Zlib',
      text: readNotice('libs/base64/base64.h', 'Copyright', 'This notice may not be removed'),
    },
    { name: 'WebKit Web Audio', license: 'BSD', text: webKitNotices.join('\n\n') },
  ];
}
