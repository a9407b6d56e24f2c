import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { deserialize } from 'node:v8';
import { PLAN_LIMITS } from '../../../domain/plan';
import { MINUTE } from '../../../domain/time';
import { Refusal } from '../../refusal';

export interface EncodedPlan {
  width: number;
  height: number;
  /** As WebP. A picture that is dark already has only its original look. */
  looks: { original: Buffer; dark?: Buffer };
}

type Answer = EncodedPlan | { refused: 'unreadable' | 'too_large' };

const LONGEST_MS = 2 * MINUTE;
const FONTS = ['DejaVuSans', 'DejaVuSans-Bold'];

const REFUSALS = {
  unreadable: () =>
    new Refusal(
      400,
      'not_a_picture',
      'Send a whole PNG, JPEG, WebP or SVG file. If the plan is a PDF or a CAD file, export it as PNG or SVG first',
    ),
  too_large: () =>
    new Refusal(
      400,
      'too_many_pixels',
      `A plan may have ${PLAN_LIMITS.megapixels} million pixels at most. Scale it down first`,
    ),
  too_complex: () =>
    new Refusal(
      400,
      'picture_too_complex',
      'Drawing this picture takes too much time or memory. Export it as a PNG first',
    ),
};

/**
 * Re-encodes an upload, upright and without metadata. That happens in a process of its own, so no picture can
 * stall or crash the backend, and the memory comes back afterwards.
 */
export async function encodePlan(
  file: Buffer,
  signal: AbortSignal,
): Promise<EncodedPlan> {
  const fonts = FONTS.map(font =>
    require.resolve(`dejavu-fonts-ttf/ttf/${font}.ttf`),
  );
  const encoder = spawn(
    process.execPath,
    [
      require.resolve('./planEncoder.mjs'),
      JSON.stringify({ ...PLAN_LIMITS, fonts }),
    ],
    { env: {}, timeout: LONGEST_MS, killSignal: 'SIGKILL', signal },
  );
  // If it ends before it has read everything, its exit says why.
  encoder.stdin.on('error', () => undefined).end(file);
  const [output, complaint] = await Promise.all([
    buffer(encoder.stdout),
    buffer(encoder.stderr),
    once(encoder, 'close'),
  ]);
  if (encoder.signalCode) throw REFUSALS.too_complex();
  if (encoder.exitCode !== 0)
    throw new Error(`The plan encoder failed: ${complaint.toString()}`);
  const answer = deserialize(output) as Answer;
  if ('refused' in answer) throw REFUSALS[answer.refused]();
  return answer;
}
