// Dev entry: hands the back office a Firebase connection to the emulators.
import { renderBackOffice } from '../../backoffice/src/render.jsx';
import { connectFirebase, createServices } from '../../backoffice/src/services/firebase.js';
import { buildAddresses, PORT_OFFSETS } from '../addresses.js';
import { connectEmulators, DEV_FIREBASE_CONFIG } from '../connectEmulators.js';

const { hostname, port } = window.location;
const firebase = connectFirebase(DEV_FIREBASE_CONFIG);
connectEmulators(firebase, buildAddresses(hostname, Number(port) - PORT_OFFSETS.backoffice));

const services = createServices(firebase);
// Browser tests sign in through this handle.
window.showcartDev = { adapters: services };
renderBackOffice(services);
