import { Fragment } from 'react';
import type * as native from './gesture-root';

/** A browser handles its own gestures, so the library stays out of the first load. */
export const GestureRoot: typeof native.GestureRoot = Fragment;
