/** The native halves of Expo's libraries. */
import { callHost } from './event-loop';
import { EventEmitter, randomUUID, SharedObject } from './expo-core';
import { fileModules } from './files';

class NativeResponse extends SharedObject {
  get status() {
    return this.received.status;
  }

  async text() {
    return this.received.body;
  }
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }

  /** `body` is as Expo's fetch has encoded it. */
  start(url, { method, headers }, body) {
    return new Promise((resolve, reject) => {
      this.cancel = () => reject(new Error('Canceled'));
      callHost('fetch', { url, method, headers, bytes: body && Array.from(body) }).then((received) => {
        this.response.received = received;
        resolve();
      }, reject);
    });
  }
}

const secrets = new Map();
const loadedFonts = [];
const granted = async () => ({ status: 'granted', granted: true, canAskAgain: true });

const modules = {
  ...fileModules,
  ExpoFetchModule: { NativeRequest, NativeResponse },
  ExponentConstants: { executionEnvironment: 'bare' },
  ExpoAsset: { downloadAsync: async (uri) => uri },
  ExpoFontLoader: {
    getLoadedFonts: () => loadedFonts,
    loadAsync: async (name) => void loadedFonts.push(name),
  },
  ExpoLinking: { getLinkingURL: () => null },
  ExpoLocalization: {
    getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', decimalSeparator: '.' }],
  },
  ExpoCrypto: {
    randomUUID,
    getRandomValues: (bytes) => bytes.forEach((_, index) => (bytes[index] = Math.random() * 256)),
  },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => secrets.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void secrets.set(key, value),
    deleteValueWithKeyAsync: async (key) => void secrets.delete(key),
  },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: granted },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
};

/** Those of Expo Go, of development builds and of Expo's hosted services. */
const absent = /^(ExpoGo|ExpoUpdates|ExpoDev|ExpoObserve|ExpoAppMetrics|NativeModulesProxy)/;
const made = new Map();

/** A method with no stand-in succeeds and does nothing. */
function moduleNamed(name) {
  if (absent.test(name)) return undefined;
  const known = Object.assign(new EventEmitter(), { ViewPrototypes: {} }, modules[name]);
  const get = (_known, key) => (key in known || key === '__esModule' ? known[key] : async () => undefined);
  if (!made.has(name)) made.set(name, new Proxy(known, { get }));
  return made.get(name);
}

/** `config` is what a build makes of `app.config.ts`. */
export function installExpo(config) {
  modules.ExponentConstants.manifest = JSON.stringify(config);
  globalThis.expo = {
    EventEmitter,
    SharedObject,
    SharedRef: class extends SharedObject {},
    NativeModule: class extends EventEmitter {},
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: new Proxy({}, { get: (_modules, name) => moduleNamed(String(name)) }),
  };
}
