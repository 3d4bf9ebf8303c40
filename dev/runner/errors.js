/** A problem that the developer can fix. It is printed as one line, without a stack trace. */
class SetupError extends Error {}

/** Runs the async function `main` and exits with the code that it resolves to. */
function runScript(main) {
  main().then(process.exit, (error) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}

module.exports = { SetupError, runScript };
