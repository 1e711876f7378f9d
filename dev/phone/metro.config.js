const createMetroConfig = require('../workspace-config/metro.config');

module.exports = createMetroConfig(__dirname);
