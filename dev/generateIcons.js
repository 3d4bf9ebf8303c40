/**
 * Writes assets/iconPaths.json: the Material Design Icons whose name is a string in the app's source.
 * Metro does not drop unused exports, so importing @mdi/js would bundle all of its 7,000 icons.
 */
const fs = require('node:fs');
const path = require('node:path');
const mdiPaths = require('@mdi/js');

const { ROOT_DIRECTORY } = require('./runner/paths');

const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/iconPaths.json');
const SOURCE_DIRECTORIES = [
  'components',
  'constants',
  'dev/panel',
  'dev/standins',
  'hooks',
  'navigation',
  'screens',
  'styles',
  'utils',
];
const QUOTED_NAME_PATTERN = /(?<=['"])[a-z][a-z0-9]*(-[a-z0-9]+)*(?=['"])/g;

function listQuotedNames(directory) {
  const directoryPath = path.join(ROOT_DIRECTORY, directory);
  return fs
    .readdirSync(directoryPath, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => fs.readFileSync(path.join(directoryPath, fileName), 'utf8'))
    .flatMap((source) => source.match(QUOTED_NAME_PATTERN) ?? []);
}

/** Returns the SVG path of `name`, if any. @mdi/js exports 'check-circle' as mdiCheckCircle. */
function findIconPath(name) {
  return mdiPaths[`mdi-${name}`.replace(/-(.)/g, (_, letter) => letter.toUpperCase())];
}

const names = SOURCE_DIRECTORIES.flatMap(listQuotedNames).filter(findIconPath).sort();
const iconPaths = Object.fromEntries(names.map((name) => [name, findIconPath(name)]));
fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(iconPaths, null, 2)}\n`);
