import { issueSession } from '../server/src/services/accounts/sessions';
import type { Backend } from '../server/src/services/backend';

/** A token with no questions asked, for the tests and the benchmark. */
export function startSession(backend: Backend, employeeId: string): Promise<string> {
  return backend.database.connect((connection) => issueSession(connection, employeeId, backend.now()));
}
