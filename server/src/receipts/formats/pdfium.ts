/** PDFium's C interface, compiled to WebAssembly: loading it, and passing bytes in and out. */
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { type WrappedPdfiumModule, init } from '@embedpdf/pdfium';
import { fontFile } from '../../pdf/fonts';

export type Pdfium = WrappedPdfiumModule;

/** Windows' numbers for the Japanese, Korean, simplified and traditional Chinese character sets. */
const eastAsianCharsets = [128, 129, 134, 136];

/** A fresh view each time, since the memory is replaced when it grows. */
export function memoryOf({ pdfium }: Pdfium): Uint8Array {
  return (pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8;
}

export function withMemory<Result>(
  { pdfium }: Pdfium,
  size: number,
  use: (address: number) => Result,
): Result {
  const address = pdfium.wasmExports.malloc(size);
  try {
    return use(address);
  } finally {
    pdfium.wasmExports.free(address);
  }
}

/** Calls a function that answers through pointers, with the address of each of its answers. */
export function answersOf(
  library: Pdfium,
  type: 'float' | 'i32',
  count: number,
  call: (at: (index: number) => number) => unknown,
): number[] {
  return withMemory(library, 4 * count, (address) => {
    const at = (index: number): number => address + 4 * index;
    call(at);
    return Array.from({ length: count }, (_, index) => library.pdfium.getValue(at(index), type));
  });
}

/** Chinese invoices often name a font without embedding it, and would be drawn blank. */
function supplyChineseFont(library: Pdfium): void {
  const { addFunction, setValue, wasmExports } = library.pdfium;
  const mapFont = (_self: number, _weight: number, _italic: number, charset: number): number =>
    Number(eastAsianCharsets.includes(charset));
  const getFontData = (_self: number, _font: number, table: number, buffer: number, size: number): number => {
    if (table !== 0) return 0;
    const font = fontFile('chinese');
    if (buffer !== 0 && size >= font.length) memoryOf(library).set(font, buffer);
    return font.length;
  };
  const nothing = (signature: string): number => addFunction(() => 0, signature);
  // FPDF_SYSFONTINFO, in the order of fpdf_sysfontinfo.h.
  const members = [
    1,
    nothing('vi'),
    nothing('vii'),
    addFunction(mapFont, 'iiiiiiii'),
    nothing('iii'),
    addFunction(getFontData, 'iiiiii'),
    nothing('iiiii'),
    nothing('iii'),
    nothing('vii'),
  ];
  const address = wasmExports.malloc(4 * members.length);
  members.forEach((member, index) => setValue(address + 4 * index, member, 'i32'));
  library.FPDF_SetSystemFontInfo(address);
}

async function load(): Promise<Pdfium> {
  const wasmBinary = await readFile(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'));
  const library = await init({ wasmBinary: new Uint8Array(wasmBinary).buffer });
  library.PDFiumExt_Init();
  supplyChineseFont(library);
  return library;
}

let loading: Promise<Pdfium> | undefined;

export function loadPdfium(): Promise<Pdfium> {
  return (loading ??= load());
}
