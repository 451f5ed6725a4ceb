// Runs ffprobe and ffmpeg on a file that a member sent.
import { execFile, type ExecFileException } from 'node:child_process';
import { promisify } from 'node:util';
import { logger } from 'firebase-functions/logger';
import { z } from 'zod';
import { refuse, succeed, type Result } from '@domain/result';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { sniff } from './sniff';

const TIMEOUT_MS = 8 * MINUTE_MS;
const CONTAINERS = ['avi', 'matroska', 'mov'];
// Without these, a playlist named as a video would be followed to other files and addresses.
const CONFINED = ['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS.join()];
// ffmpeg converts what there is of a cut file, and exits as if all were well.
const CUT_SHORT = /partial file|ended prematurely|corrupt input packet|Packet corrupt/;

// Any other failure is the server's own, such as a full disk or a missing encoder.
const DAMAGED =
  /Invalid data found|End of file|error reading header|moov atom not found|EBML header|find codec parameters|Error while decoding|Decoder .* not found|no decoder found|Could not find tag for codec|does not contain any stream|Cannot determine format/i;

export const WITHOUT_TAGS = ['-map_metadata', '-1', '-map_chapters', '-1'];
export const AS_MP4 = [...WITHOUT_TAGS, '-movflags', '+faststart', '-f', 'mp4'];

export const AS_H264 = [
  '-c:v',
  'libx264',
  '-preset',
  'veryfast',
  '-profile:v',
  'main',
  '-pix_fmt',
  'yuv420p',
];

const tagsSchema = z.record(z.string(), z.string()).default({});
const probeSchema = z.object({
  format: z.object({
    format_name: z.string(),
    duration: z.coerce.number().default(0),
    tags: tagsSchema,
  }),
  streams: z.array(
    z.object({
      codec_type: z.string().optional(),
      codec_name: z.string().optional(),
      color_transfer: z.string().optional(),
      pix_fmt: z.string().optional(),
      disposition: z.object({ attached_pic: z.number() }),
      tags: tagsSchema,
    }),
  ),
});
type Probe = z.infer<typeof probeSchema>;
type Stream = Probe['streams'][number];

export interface Movie extends Probe {
  audio: Stream | undefined;
  video: Stream | undefined;
  /** Zero for a browser's recording, whose header has none. */
  durationMs: number;
}

function run(
  program: 'ffmpeg' | 'ffprobe',
  input: string,
  args: string[],
): Promise<Result<string>> {
  return promisify(execFile)(program, ['-v', 'warning', ...CONFINED, '-i', input, ...args], {
    // A program that parses members' files is not handed the operator's secret.
    env: { ...process.env, ISTIKAN_MEDIA_SETTINGS: undefined },
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
    maxBuffer: 2 ** 24,
  }).then(
    ({ stdout, stderr }) => (CUT_SHORT.test(stderr) ? refuse('file-damaged') : succeed(stdout)),
    (error: ExecFileException) => {
      if (error.code === 'ENOENT') throw new Error(`${program} is not installed`);
      if (error.killed) {
        logger.warn(`${program} ran out of time`);
        return refuse('compression-failed');
      }
      const { stderr = '' } = error;
      if (DAMAGED.test(stderr) || CUT_SHORT.test(stderr)) return refuse('file-damaged');
      throw new Error(
        `${program} failed with ${error.signal ?? error.code}: ${stderr.slice(-500)}`,
      );
    },
  );
}

export async function probe(filePath: string): Promise<Result<Movie>> {
  const container = (await sniff(filePath)) ?? '';
  if (!CONTAINERS.includes(container)) return refuse('file-mislabelled');
  const withXmp = container === 'mov' ? ['-export_xmp', '1'] : [];
  const json = await run('ffprobe', filePath, [
    ...withXmp,
    '-show_format',
    '-show_streams',
    '-of',
    'json',
  ]);
  if (!json.ok) return json;
  const { format, streams } = probeSchema.parse(JSON.parse(json.value));
  const firstOf = (type: string): Stream | undefined =>
    streams.find((stream) => stream.codec_type === type && !stream.disposition.attached_pic);
  const durationMs = Math.round(format.duration * SECOND_MS);
  return succeed({ format, streams, audio: firstOf('audio'), video: firstOf('video'), durationMs });
}

export function convert(input: string, args: string[]): Promise<Result<unknown>> {
  return run('ffmpeg', input, ['-nostdin', ...args]);
}

export function asAac(audio: Stream | undefined, bitRate: string): string[] {
  return audio?.codec_name === 'aac' ? ['-c:a', 'copy'] : ['-c:a', 'aac', '-b:a', bitRate];
}
