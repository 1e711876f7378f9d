module.exports = { ...require('../workspace-config/app.config'), platforms: ['ios', 'android'] };
