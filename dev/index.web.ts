// Development entry for a browser, with stand-ins for what only a phone has.
import { browserSessionPersistence } from 'firebase/auth';
import { enableScreens } from 'react-native-screens';
import { createBrowserDevice } from './browser/browserDevice';
import { ignoreClickAfterDrag } from './browser/clickAfterDrag';
import { forgetEarlierData } from './browser/forgetEarlierData';
import { ignoreInterruptedPlay } from './browser/interruptedPlay';
import { runApp } from './runApp';

forgetEarlierData(process.env.EXPO_PUBLIC_DATA_ID);
// Hides the tabs that are not on show, as a phone does.
enableScreens();
ignoreClickAfterDrag();
ignoreInterruptedPlay();

runApp({
  device: createBrowserDevice(),
  servedFrom: new URL(location.href),
  // Each tab is its own person.
  getPersistence: () => browserSessionPersistence,
});
