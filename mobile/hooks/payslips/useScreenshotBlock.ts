import { usePreventScreenCapture } from 'expo-screen-capture';
import { useId } from 'react';

/** Keeps the app out of screenshots, recordings and Android's app switcher while the caller is mounted. */
export function useScreenshotBlock(): void {
  usePreventScreenCapture(useId());
}
