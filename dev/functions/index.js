// Dev entry of the functions: the real clients, addressed to the local stand-ins.
const { createFunctions } = require('../../functions/createFunctions.js');
const { createDevClients } = require('../stack/devClients.js');

module.exports = createFunctions({ loadClients: createDevClients });
