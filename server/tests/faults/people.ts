import { startSession } from '../../../scripts/start-session';
import type { Backend } from '../../src/services/backend';
import { addSampleCompany, select } from '../support/store';

export interface Person {
  id: string;
  code: string;
  token: string;
}

export async function enrol(backend: Backend): Promise<Person[]> {
  await addSampleCompany(backend);
  const people = await select(backend, 'select id, code from employees where active order by code');
  return Promise.all(
    people.map(async (person) => ({ ...person, token: await startSession(backend, person.id) })),
  );
}
