// Production entry. CommonJS, because the set of exported function names is computed.
const { defineSecret } = require('firebase-functions/params');
const { parseServerConfig, SERVER_CONFIG_NAME } = require('./core/serverConfig.js');
const { createClients } = require('./createClients.js');
const { createFunctions } = require('./createFunctions.js');

const serverConfigSecret = defineSecret(SERVER_CONFIG_NAME);

module.exports = createFunctions({
  secrets: [serverConfigSecret],
  loadClients: () => createClients(parseServerConfig(serverConfigSecret.value())),
});
