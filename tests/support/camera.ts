import { writeFileSync } from 'node:fs';

import bwip from 'bwip-js';

import { test as base } from './browser';

const [WIDTH, HEIGHT] = [640, 480];
const [BLACK, WHITE, NO_COLOUR] = [16, 235, 128];
const BAR_HEIGHT = 50;

/** A symbol as rows of modules, 1 for dark. */
function modulesOf(text, bcid) {
  const [{ sbs, pixs, pixx }] = bwip.raw({ bcid, text });
  if (pixs) return Array.from({ length: pixs.length / pixx }, (_, y) => pixs.slice(y * pixx, (y + 1) * pixx));
  return Array(BAR_HEIGHT).fill([...sbs].flatMap((width, place) => Array(width).fill(1 - (place % 2))));
}

function oneFrameVideo(rows) {
  const scale = Math.floor(0.8 * Math.min(WIDTH / rows[0].length, HEIGHT / rows.length));
  const moduleAt = (pixel, pixels, modules) => Math.floor((pixel - pixels / 2) / scale + modules / 2);
  const brightness = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, pixel) => {
    const row = rows[moduleAt(Math.floor(pixel / WIDTH), HEIGHT, rows.length)];
    return row?.[moduleAt(pixel % WIDTH, WIDTH, row.length)] ? BLACK : WHITE;
  });
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    Buffer.alloc((WIDTH * HEIGHT) / 2, NO_COLOUR),
  ]);
}

export const cameraFixture = {
  /**
   * `camera(text, symbol)` is a Chromium with that barcode held in front of its camera, for
   * `open(person, path, { on })`. Symbols have bwip-js's names: ean13, upca, code128, qrcode, gs1datamatrix.
   */
  camera: async ({ playwright, launchOptions }, provide, testInfo) => {
    const browsers = [];
    await provide(async (text, symbol = 'ean13') => {
      const video = testInfo.outputPath(`camera-${browsers.length}.y4m`);
      writeFileSync(video, oneFrameVideo(modulesOf(text, symbol)));
      const args = [
        ...launchOptions.args,
        '--use-fake-ui-for-media-stream',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ];
      browsers.push(await playwright.chromium.launch({ ...launchOptions, args }));
      return browsers.at(-1);
    });
    await Promise.all(browsers.map((browser) => browser.close()));
  },
};

export const test = base.extend(cameraFixture);
