import type { ComponentType } from 'react';
import { deferredScreens, type DeferredName } from './deferred-screens';

export function screenNamed(name: DeferredName): ComponentType {
  return deferredScreens[name];
}

/** A phone has them all from the start. */
export function useScreensAhead(): void {}
