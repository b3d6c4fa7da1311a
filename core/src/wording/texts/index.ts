import { changes } from './changes';
import { common } from './common';
import { findings } from './findings';
import { payment } from './payment';
import { printing } from './printing';
import { rates } from './rates';
import { reductions } from './reductions';
import { replacement } from './replacement';
import { requests } from './requests';
import { route } from './route';
import { stops } from './stops';
import { vocabulary } from './vocabulary';

/** The wording of a request, on screen and on paper. The app adds its own areas to these. */
export const sharedAreas = {
  changes,
  common,
  findings,
  payment,
  printing,
  rates,
  reductions,
  replacement,
  requests,
  route,
  stops,
  vocabulary,
};
