import { execFile } from 'node:child_process';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { formatSubtitles } from './subtitles';
import {
  CAPTION_BAND_COLOR,
  CAPTION_BAND_HEIGHT,
  FRAME_DURATION_MS,
  PIXEL_RATIO,
  type Timeline,
} from './timeline';

const FONT_PATH = require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');

async function writeInputs(timeline: Timeline, workingDirectory: string): Promise<void> {
  await mkdir(path.join(workingDirectory, 'fonts'), { recursive: true });
  await copyFile(FONT_PATH, path.join(workingDirectory, 'fonts', path.basename(FONT_PATH)));
  await writeFile(path.join(workingDirectory, 'subtitles.ass'), formatSubtitles(timeline));

  const concatLines = ['ffconcat version 1.0'];
  for (const [index, { image, durationMs }] of timeline.frames.entries()) {
    await writeFile(path.join(workingDirectory, `${index}.jpg`), image);
    concatLines.push(`file ${index}.jpg`, `duration ${durationMs}ms`);
  }
  // The concat demuxer ignores the duration of its last entry.
  concatLines.push(`file ${timeline.frames.length - 1}.jpg`);
  await writeFile(path.join(workingDirectory, 'frames.ffconcat'), concatLines.join('\n'));
}

/** Returns `timeline` as an H.264 MP4 file. Intermediate files are written to `workingDirectory`. */
export async function encodeVideo(timeline: Timeline, workingDirectory: string): Promise<Buffer> {
  await writeInputs(timeline, workingDirectory);
  const bandHeight = CAPTION_BAND_HEIGHT * PIXEL_RATIO;
  const filters = [
    'scale=out_range=limited',
    'format=yuv420p',
    `pad=iw:ih+${bandHeight}:0:${bandHeight}:${CAPTION_BAND_COLOR}`,
    `fps=${1000 / FRAME_DURATION_MS}`,
    'ass=subtitles.ass:fontsdir=fonts',
  ];
  const ffmpegArguments = [
    ['-y', '-loglevel', 'error', '-i', 'frames.ffconcat', '-vf', filters.join(',')],
    ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '27', '-profile:v', 'high', '-level', '4.0'],
    // The player seeks to the start of a step.
    ['-force_key_frames', timeline.captions.map(({ startMs }) => startMs / 1000).join(',')],
    ['-sc_threshold', '0', '-g', '500'],
    // JPEG captures are sRGB with the BT.601 matrix.
    ['-colorspace', 'smpte170m', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
    ['-movflags', '+faststart', 'video.mp4'],
  ];
  await promisify(execFile)('ffmpeg', ffmpegArguments.flat(), { cwd: workingDirectory });
  return readFile(path.join(workingDirectory, 'video.mp4'));
}
