/** The native modules of React Native, and of the libraries built on it, as Android has them. */
import { queueMicrotask, reportError } from './event-loop';

const storage = new Map();
const screen = { width: 390, height: 844, scale: 2, fontScale: 1, densityDpi: 320 };
const constants = (values) => ({ getConstants: () => values });
const later = (answer, ...values) => void setTimeout(answer, 0, ...values);

const modules = {
  PlatformConstants: constants({ Version: 36, reactNativeVersion: { major: 0, minor: 86, patch: 0 } }),
  DeviceInfo: constants({ Dimensions: { window: screen, screen } }),
  SourceCode: constants({ scriptURL: 'assets://index.android.bundle' }),
  AppState: constants({ initialAppState: 'active' }),
  I18nManager: constants({ isRTL: false }),
  Appearance: { getColorScheme: () => 'light' },
  NativeMicrotasksCxx: { queueMicrotask },
  NativePerformanceCxx: { now: Date.now, timeOrigin: () => 0, getSupportedPerformanceEntryTypes: () => [] },
  NativeIdleCallbacksCxx: {
    requestIdleCallback: (task) => setTimeout(task, 0, { didTimeout: false, timeRemaining: () => 50 }),
  },
  NativeDOMCxx: {
    linkRootNode: () => ({}),
    getChildNodes: () => [],
    measure: (_view, answer) => answer(0, 0, 358, 48, 16, 200),
    measureInWindow: (_view, answer) => answer(16, 200, 358, 48),
  },
  NativeAnimatedModule: {
    startAnimatingNode: (_id, _node, _config, onEnd) => later(onEnd, { finished: true }),
  },
  ExceptionsManager: {
    reportException: ({ message, stack }) =>
      reportError([message, ...stack.map((frame) => `${frame.lineNumber}:${frame.column}`)].join(' ')),
  },
  RNCAsyncStorage: {
    multiGet: (keys, answer) =>
      later(
        answer,
        null,
        keys.map((key) => [key, storage.get(key) ?? null]),
      ),
    multiSet(pairs, answer) {
      for (const [key, value] of pairs) storage.set(key, value);
      later(answer);
    },
    multiRemove(keys, answer) {
      for (const key of keys) storage.delete(key);
      later(answer);
    },
    getAllKeys: (answer) => later(answer, null, [...storage.keys()]),
  },
};

/** Those of other platforms, of development builds, and of libraries that the JavaScript can do without. */
const absent =
  /^(EX|Expo|Exponent|NativeUnimoduleProxy|PlatformLocalStorage|RNC_|UIManager|NativeAnimatedTurboModule|Worklets|Reanimated)/;

/** A method with no stand-in does nothing, as most only draw, vibrate or listen. */
function moduleNamed(name) {
  if (absent.test(name)) return null;
  const known = { ...constants({}), ...modules[name] };
  return new Proxy(known, { get: (_known, key) => known[key] ?? (() => undefined) });
}

Object.assign(globalThis, {
  RN$Bridgeless: true,
  RN$registerCallableModule() {},
  RN$LegacyInterop_UIManager_getConstants: () => ({}),
  RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
  __nativeComponentRegistry__hasComponent: () => true,
  nativeModuleProxy: new Proxy({}, { get: (_modules, name) => moduleNamed(String(name)) }),
  nativeLoggingHook: (message, level) => level >= 3 && reportError(message),
});
