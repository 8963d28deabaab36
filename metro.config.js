const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Each module is a function argument. V8 compiles a parenthesized one in the background while the
// bundle downloads, instead of on the main thread when the module is first required.
config.transformer.minifierConfig.output.wrap_func_args = true;

module.exports = config;
