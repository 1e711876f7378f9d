module.exports = require('../workspace-config/babel.config');
