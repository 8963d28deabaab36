import { SECOND_MS } from '@loupe/domain/time/durations';

import { colors } from '@/constants/theme';
import type { CameraFacing, Capture } from '@/lib/call-media';

const WIDTH = 360;
const HEIGHT = 640;
const FRAME_RATE = 15;
const BAR_COLORS = [colors.tint, colors.chartBar, colors.accent, colors.caution, colors.good];
const CAMERA_NAMES = { user: 'Front camera', environment: 'Back camera' };

function drawFrame(context: CanvasRenderingContext2D, facing: CameraFacing): void {
  const barWidth = WIDTH / BAR_COLORS.length;
  BAR_COLORS.forEach((color, index) => {
    context.fillStyle = color;
    context.fillRect(index * barWidth, 0, barWidth, HEIGHT);
  });

  context.fillStyle = colors.stage;
  context.fillRect(0, HEIGHT / 2 - 70, WIDTH, 140);
  context.fillStyle = colors.inverseText;
  context.font = '24px sans-serif';
  context.textAlign = 'center';
  const lines = ['Test pattern', CAMERA_NAMES[facing], new Date().toLocaleTimeString()];
  lines.forEach((line, index) => context.fillText(line, WIDTH / 2, HEIGHT / 2 - 28 + index * 34));

  const secondFraction = (Date.now() % SECOND_MS) / SECOND_MS;
  context.fillRect(0, HEIGHT / 2 + 64, WIDTH * secondFraction, 6);
}

/** Moving colour bars and a silent audio track, in place of a camera and microphone. */
export function openTestPattern(initialFacing: CameraFacing): Capture {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  let facing = initialFacing;
  const drawTimer = setInterval(() => drawFrame(context, facing), SECOND_MS / FRAME_RATE);

  const audioContext = new AudioContext();
  const audioDestination = audioContext.createMediaStreamDestination();
  // A destination with no source produces no samples, so the call would send no audio packets.
  const silence = new ConstantSourceNode(audioContext, { offset: 0 });
  silence.connect(audioDestination);
  silence.start();
  const stream = new MediaStream([
    ...audioDestination.stream.getTracks(),
    ...canvas.captureStream().getTracks(),
  ]);

  return {
    stream,
    async switchCamera(newFacing) {
      facing = newFacing;
    },
    release() {
      clearInterval(drawTimer);
      for (const track of stream.getTracks()) track.stop();
      void audioContext.close();
    },
  };
}
