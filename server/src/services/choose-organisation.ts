import type { OrganisationRow } from '../storage/directory';
import { folded } from './imports/spelling';

/** The organisation that a command's `--org` means, or a sentence that says why there is none. */
export function chooseOrganisation(all: readonly OrganisationRow[], code?: string): OrganisationRow | string {
  const [only, another] = all;
  if (!only) return 'There is no organisation yet. The first import needs an organisation file';
  const codes = all.map((organisation) => organisation.code).join(', ');
  if (code === undefined)
    return another ? `There are several organisations. Choose one with --org: ${codes}` : only;
  return (
    all.find((organisation) => folded(organisation.code) === folded(code)) ??
    `There is no organisation ${JSON.stringify(code)}. Choose from: ${codes}`
  );
}
