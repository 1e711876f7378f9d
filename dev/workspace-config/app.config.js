const { require: requireTypeScript } = require('tsx/cjs/api');

const { name, slug, scheme, version, userInterfaceStyle, experiments } = requireTypeScript(
  '../../app.config.ts',
  __filename,
).default;

// The workspaces serve JavaScript only, so they omit the root config's native settings.
module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  experiments: { ...experiments, typedRoutes: false },
};
