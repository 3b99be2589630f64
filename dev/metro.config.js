const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Without these, Metro does not detect edits outside dev/.
config.watchFolders = ['../app', '../src'].map((directory) => path.resolve(__dirname, directory));

module.exports = config;
