const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = {
  ROOT_DIRECTORY,
  DEV_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev'),
  SERVER_DIRECTORY: path.join(ROOT_DIRECTORY, 'server'),
  EXPO_CLI_PATH: path.join(ROOT_DIRECTORY, 'node_modules/expo/bin/cli'),
};
