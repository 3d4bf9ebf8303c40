const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const rootDirectory = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = [rootDirectory];
config.resolver.blockList.push(/[\\/](\.venv|\.data|\.mypy_cache|test-results)([\\/]|$)/);

module.exports = config;
