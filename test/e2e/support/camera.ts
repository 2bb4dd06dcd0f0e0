import { writeFile } from 'node:fs/promises';

import { test } from './fixtures';

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const MODULE_WIDTH = 4;
const BAR_HEIGHT = 180;
const BLACK_LUMA = 16;
const WHITE_LUMA = 235;
const NEUTRAL_CHROMA = 128;

/** EAN-13's "L" pattern of each digit. "R" is its complement, and "G" is "R" reversed. */
const L_PATTERNS =
  '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
/** The first digit is encoded by the choice of patterns for the next six. */
const LEFT_PARITIES = 'LLLLLL LLGLGG LLGGLG LLGGGL LGLLGG LGGLLG LGGGLL LGLGLG LGLGGL LGGLGL'.split(
  ' ',
);

function encodeDigit(digit, parity) {
  if (parity === 'L') return L_PATTERNS[digit];
  const complement = [...L_PATTERNS[digit]].map((bit) => (bit === '1' ? '0' : '1'));
  return (parity === 'R' ? complement : complement.reverse()).join('');
}

/** Returns the 95 modules of an EAN-13 or UPC-A `code`, with 1 for a bar. */
function encodeBarcode(code) {
  const [firstDigit, ...digits] = code.padStart(13, '0');
  const parities = `${LEFT_PARITIES[firstDigit]}RRRRRR`;
  const patterns = digits.map((digit, index) => encodeDigit(digit, parities[index]));
  return ['101', ...patterns.slice(0, 6), '01010', ...patterns.slice(6), '101'].join('');
}

/** Returns a Y4M video whose single frame shows `code`. */
function createBarcodeVideo(code) {
  const barRow = [...encodeBarcode(code)].flatMap((bit) =>
    Array(MODULE_WIDTH).fill(bit === '1' ? BLACK_LUMA : WHITE_LUMA),
  );
  const left = (FRAME_WIDTH - barRow.length) / 2;
  const top = (FRAME_HEIGHT - BAR_HEIGHT) / 2;
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, WHITE_LUMA);
  for (let y = top; y < top + BAR_HEIGHT; y += 1) luma.set(barRow, y * FRAME_WIDTH + left);

  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), luma, Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA)]);
}

/** Returns the `openDevice` options of a device whose camera is allowed and shows `code`. */
export async function createCameraOptions(code) {
  const videoPath = test.info().outputPath(`${code}.y4m`);
  await writeFile(videoPath, createBarcodeVideo(code));
  return {
    permissions: ['camera'],
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${videoPath}`],
  };
}
