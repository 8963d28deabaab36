const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// These lie outside this project and its workspaces, so Metro would ignore edits to them.
config.watchFolders.push(path.join(__dirname, '../src'), path.join(__dirname, '../assets'));

module.exports = config;
