import type { Scope } from '../../storage/database';
import { type Actor, type Backend, reading } from '../backend';
import type { Directory } from '../directory';
import { notFound } from '../refusal';

/** For anyone but finance, there is no such thing. */
export function readingAsFinance<Result>(
  backend: Backend,
  actor: Actor,
  work: (scope: Scope, directory: Directory) => Promise<Result>,
): Promise<Result> {
  return reading(backend, actor, async (scope) => {
    const directory = await backend.directories.at(scope, actor.revision);
    if (!directory.isFinance(actor.id)) throw notFound();
    return work(scope, directory);
  });
}

export function requireFinance(backend: Backend, actor: Actor): Promise<Directory> {
  return readingAsFinance(backend, actor, async (_scope, directory) => directory);
}
