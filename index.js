// Production entry: hands the real adapters to App, or lists the settings that are missing.
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { MissingConfigScreen } from '@/screens/account/MissingConfigScreen';
import { readAppConfig } from './adapters/appConfig';
import { createAdapters } from './adapters/createAdapters';
import { createDeviceAdapters } from './adapters/deviceAdapters';
import { connectFirebase } from './adapters/firebase';
import { createIdentityProvider } from './adapters/identityProvider';
import { App } from './App';

function startApp(config) {
  preventAutoHideAsync();
  const deviceAdapters = createDeviceAdapters();
  const firebase = connectFirebase(config.firebase, deviceAdapters.authPersistence);
  const identityProvider = config.oidc && createIdentityProvider(config.oidc);
  const adapters = createAdapters({ config, firebase, deviceAdapters, identityProvider });
  registerRootComponent(() => <App adapters={adapters} />);
}

const { config: appConfig, missingVariables } = readAppConfig();
if (missingVariables.length === 0) startApp(appConfig);
else registerRootComponent(() => <MissingConfigScreen missingVariables={missingVariables} />);
