/** Runs inside Hermes, before the app: everything that Android would provide. */
import './engine';
import './react-native-modules';
import { reportError, takeTurn } from './event-loop';
import { installExpo } from './expo-modules';
import { offerPhoto } from './files';
import { press, readScreen, type } from './views';

function launch(config, bundle) {
  installExpo(config);
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => reportError(error),
  });
  globalThis.eval(bundle);
  globalThis.RN$AppRegistry.runApplication('main', { rootTag: 11, initialProps: {}, fabric: true });
}

const commands = { launch, readScreen, press, type, offerPhoto };

globalThis.turn = ({ command, args, replies }) =>
  print(`\nturn:${JSON.stringify(takeTurn(() => commands[command](...args), replies))}`);
