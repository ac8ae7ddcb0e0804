// Production entry: connects to the Firebase project named at build time (see .env.example).
import { renderBackOffice, renderMissingSettings } from './src/render.jsx';
import { connectFirebase, createServices } from './src/services/firebase.js';

const REQUIRED_SETTINGS = [
  'VITE_FIREBASE_PROJECT_ID',
  'VITE_FIREBASE_API_KEY',
  'VITE_FIREBASE_APP_ID',
];

const settings = import.meta.env;
const missingSettings = REQUIRED_SETTINGS.filter((name) => !settings[name]);

if (missingSettings.length > 0) {
  renderMissingSettings(missingSettings);
} else {
  const firebase = connectFirebase({
    projectId: settings.VITE_FIREBASE_PROJECT_ID,
    apiKey: settings.VITE_FIREBASE_API_KEY,
    appId: settings.VITE_FIREBASE_APP_ID,
  });
  renderBackOffice(createServices(firebase));
}
