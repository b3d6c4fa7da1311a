/** The text that a PDF page shows, with its places. */
import type { Fragment } from '../page';
import { type Pdfium, answersOf } from './pdfium';

const objectTypes = { text: 1, image: 3, form: 5 };
const invisibleText = 3;
const charactersPerPage = 20_000;

interface LoadedPage {
  library: Pdfium;
  page: number;
}

/** In the order in which they are painted. */
function* objectsOf({ library, page }: LoadedPage): Generator<number> {
  function* unfold(object: number): Generator<number> {
    if (library.FPDFPageObj_GetType(object) !== objectTypes.form) return yield object;
    for (let index = 0; index < library.FPDFFormObj_CountObjects(object); index++) {
      yield* unfold(library.FPDFFormObj_GetObject(object, index));
    }
  }
  for (let index = 0; index < library.FPDFPage_CountObjects(page); index++) {
    yield* unfold(library.FPDFPage_GetObject(page, index));
  }
}

/** A scanner hides its guess at the text, under the picture or in invisible type, and the guess is often wrong. */
function showsText(loaded: LoadedPage): boolean {
  const { library, page } = loaded;
  const pageArea = library.FPDF_GetPageWidthF(page) * library.FPDF_GetPageHeightF(page);
  let shown = 0;
  let hidden = 0;
  for (const object of objectsOf(loaded)) {
    const type = library.FPDFPageObj_GetType(object);
    if (type === objectTypes.text) {
      if (library.FPDFTextObj_GetTextRenderMode(object) === invisibleText) hidden++;
      else shown++;
    } else if (type === objectTypes.image) {
      const [left = 0, bottom = 0, right = 0, top = 0] = answersOf(library, 'float', 4, (at) =>
        library.FPDFPageObj_GetBounds(object, at(0), at(1), at(2), at(3)),
      );
      if ((right - left) * (top - bottom) > 0.8 * pageArea) [shown, hidden] = [0, hidden + shown];
    }
  }
  return shown > hidden;
}

/** Places are as the page is displayed, which may be turned. */
function characterAt({ library, page }: LoadedPage, text: number, index: number): Fragment {
  const [left = 0, top = 0, right = 0, bottom = 0] = answersOf(library, 'float', 4, (at) =>
    library.FPDFText_GetLooseCharBox(text, index, at(0)),
  );
  const turns = library.FPDFPage_GetRotation(page);
  const displayed = (x: number, y: number): [number, number] =>
    turns === 1 ? [y, x] : turns === 2 ? [-x, y] : turns === 3 ? [-y, -x] : [x, -y];
  const [[x1, y1], [x2, y2]] = [displayed(left, top), displayed(right, bottom)];
  return {
    text: String.fromCharCode(library.FPDFText_GetUnicode(text, index)),
    left: Math.min(x1, x2),
    right: Math.max(x1, x2),
    middle: (y1 + y2) / 2,
    height: Math.abs(y1 - y2),
  };
}

function continues(run: Fragment, next: Fragment): boolean {
  const height = Math.max(run.height, next.height);
  const gap = next.left - run.right;
  return Math.abs(next.middle - run.middle) < height / 3 && gap > -height && gap < 0.8 * height;
}

export function shownText(loaded: LoadedPage): Fragment[] {
  if (!showsText(loaded)) return [];
  const { library, page } = loaded;
  const text = library.FPDFText_LoadPage(page);
  const runs: Fragment[] = [];
  let space = '';
  for (let index = 0; index < Math.min(library.FPDFText_CountChars(text), charactersPerPage); index++) {
    const character = characterAt(loaded, text, index);
    if (/[\s\p{Cc}]/u.test(character.text)) {
      space = ' ';
      continue;
    }
    const run = runs.at(-1);
    if (run && continues(run, character)) {
      run.text += space + character.text;
      run.right = Math.max(run.right, character.right);
    } else runs.push(character);
    space = '';
  }
  library.FPDFText_ClosePage(text);
  return runs;
}
