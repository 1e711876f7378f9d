module.exports = {
  ...require('../workspace-config/app.config'),
  platforms: ['web'],
  web: { output: 'single' },
};
