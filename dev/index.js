// Dev entry: hands App the emulators and, in a browser, stand-ins for the native modules.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createAdapters } from '../adapters/createAdapters';
import { connectFirebase } from '../adapters/firebase';
import { App } from '../App';
import { createBrowserAdapters } from './adapters/browserAdapters';
import { updateDeviceSettings } from './adapters/deviceSettings';
import { emulatedIdentityProvider } from './adapters/emulatedIdentityProvider';
import { buildAddresses } from './addresses';
import { buildDemoSeller } from './app/demoSeller';
import { PhoneFrame } from './app/PhoneFrame';
import { connectEmulators, DEV_FIREBASE_CONFIG } from './connectEmulators';

function createDevAdapters(hostAndPort, deviceAdapters) {
  const [host, port] = hostAndPort.split(':');
  const addresses = buildAddresses(host, Number(port));
  const firebase = connectFirebase(DEV_FIREBASE_CONFIG, deviceAdapters.authPersistence);
  connectEmulators(firebase, addresses);
  const secureTokenUrl = `${addresses.urls.auth}/securetoken.googleapis.com/v1/token`;
  return createAdapters({
    config: { seller: buildDemoSeller(addresses.urls.app) },
    firebase: { ...firebase, secureTokenUrl },
    deviceAdapters,
    identityProvider: emulatedIdentityProvider,
  });
}

function startInBrowser() {
  const adapters = createDevAdapters(window.location.host, createBrowserAdapters());
  // Browser tests sign in and refuse permissions through this handle.
  window.showcartDev = { adapters, updateDeviceSettings };
  registerRootComponent(() => (
    <PhoneFrame>
      <App adapters={adapters} />
    </PhoneFrame>
  ));
}

function startOnPhone() {
  // Required here, because some native modules throw when a browser imports them.
  const { createDeviceAdapters } = require('../adapters/deviceAdapters');
  const adapters = createDevAdapters(Constants.expoConfig.hostUri, createDeviceAdapters());
  registerRootComponent(() => <App adapters={adapters} />);
}

if (Platform.OS === 'web') startInBrowser();
else startOnPhone();
