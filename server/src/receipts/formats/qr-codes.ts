import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';
import type { Picture } from '../page';

let preparing: Promise<unknown> | undefined;

/** Left to itself, the library would fetch its WebAssembly from the internet. */
async function prepare(): Promise<unknown> {
  const wasm = await readFile(createRequire(import.meta.url).resolve('zxing-wasm/full/zxing_full.wasm'));
  return prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasm).buffer },
    fireImmediately: true,
  });
}

export async function qrCodesIn({ width, height, data }: Picture): Promise<string[]> {
  await (preparing ??= prepare());
  const pixels = await sharp(data, { raw: { width, height, channels: 3 } })
    .ensureAlpha()
    .raw()
    .toBuffer();
  const image = {
    width,
    height,
    data: new Uint8ClampedArray(pixels.buffer, pixels.byteOffset, pixels.length),
  };
  const codes = await readBarcodes(image as Parameters<typeof readBarcodes>[0], {
    formats: ['QRCode'],
    tryInvert: false,
    maxNumberOfSymbols: 4,
  });
  return codes.map(({ text }) => text);
}

/** A square of `width` modules a side, row by row, where 0 is dark. */
export async function qrCodeOf(text: string): Promise<{ data: Uint8ClampedArray; width: number }> {
  await (preparing ??= prepare());
  return (await writeBarcode(text, { format: 'QRCode' })).symbol;
}
