const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp: config } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

// The root's config, with its asset paths made relative to this directory.
module.exports = {
  ...config,
  icon: path.join('..', config.icon),
  android: { package: config.android.package },
  web: { ...config.web, favicon: path.join('..', config.web.favicon) },
};
