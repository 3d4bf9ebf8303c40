const crypto = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY } = require('../../dev/runner/paths');

const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/firstpick');
const UNUSED_ENTRY_LIFETIME_MS = 60 * 60 * 1000;

/** Lists files recursively, without hidden entries and the given paths (relative to the root). */
function listFiles(directory, excludedPaths = []) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true })
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      if (entry.name.startsWith('.') || excludedPaths.includes(entryPath)) return [];
      return entry.isDirectory() ? listFiles(entryPath, excludedPaths) : [entryPath];
    });
}

function hashFiles(filePaths) {
  const hash = crypto.createHash('sha256');
  for (const filePath of filePaths) {
    hash.update(filePath).update(fs.readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex').slice(0, 16);
}

function removeUnusedEntries() {
  for (const name of fs.readdirSync(CACHE_DIRECTORY)) {
    const entryPath = path.join(CACHE_DIRECTORY, name);
    const stats = fs.statSync(entryPath, { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > UNUSED_ENTRY_LIFETIME_MS) {
      fs.rmSync(entryPath, { recursive: true, force: true });
    }
  }
}

/** Returns a directory filled by `build(directory)`, which runs only when an input file changed. */
async function getCachedDirectory(name, inputPaths, build) {
  const directory = path.join(CACHE_DIRECTORY, `${name}-${hashFiles(inputPaths)}`);
  if (!fs.existsSync(directory)) {
    fs.mkdirSync(CACHE_DIRECTORY, { recursive: true });
    removeUnusedEntries();
    const buildDirectory = fs.mkdtempSync(`${directory}-partial-`);
    await build(buildDirectory);
    // A parallel run may have finished the same build first.
    if (!fs.existsSync(directory)) fs.renameSync(buildDirectory, directory);
  }
  fs.utimesSync(directory, new Date(), new Date());
  return directory;
}

module.exports = { getCachedDirectory, listFiles };
