/** `npm run screenshots [AREA...]`. Other arguments go to Playwright. */
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

/** Playwright matches a filter against absolute paths, where "home" would select every file. */
function convertAreaToFilter(argument) {
  const fileName = `${argument}.scenes.js`;
  return fs.existsSync(path.join(__dirname, fileName)) ? `screenshots/${fileName}` : argument;
}

const args = ['test', '--config', __dirname, ...process.argv.slice(2).map(convertAreaToFilter)];
process.exitCode = spawnSync('playwright', args, { stdio: 'inherit' }).status ?? 1;
