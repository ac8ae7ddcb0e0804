// Production entry: hands the real adapters to App.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { readAppConfig } from './adapters/appConfig';
import { createAdapters } from './adapters/createAdapters';
import { createDeviceAdapters } from './adapters/deviceAdapters';
import { connectFirebase } from './adapters/firebase';
import { App } from './App';

preventAutoHideAsync();

const config = readAppConfig();
const deviceAdapters = createDeviceAdapters();
const firebase = connectFirebase(config.firebase, deviceAdapters.authPersistence);
const adapters = createAdapters({ config, firebase, deviceAdapters });

registerRootComponent(() => <App adapters={adapters} />);
