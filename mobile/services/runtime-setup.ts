/** Runs before any other module of the app. */
import { InteractionManager, Platform } from 'react-native';
import * as z from 'zod';

// The page's content security policy forbids the eval that zod would otherwise try.
z.config({ jitless: true });

// A browser withholds randomUUID from a page on plain HTTP, as on an office network, but not getRandomValues.
if (Platform.OS === 'web') {
  crypto.randomUUID ??= () =>
    'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot) => {
      const [byte = 0] = crypto.getRandomValues(new Uint8Array(1));
      return (slot === 'x' ? byte % 16 : 8 + (byte % 4)).toString(16);
    }) as ReturnType<Crypto['randomUUID']>;
}

// Without a deadline, a browser's lists draw their next rows only when it is idle, which it is not during scrolling.
if (Platform.OS === 'web') InteractionManager.setDeadline(50);
