// The production build settings, applied to the dev entry in this directory.
export { default } from '../../backoffice/vite.config.js';
