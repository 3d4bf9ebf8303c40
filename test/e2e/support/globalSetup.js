import { startStack } from '../../stack';

/** Starts the stack that all workers share. They find it in FIRSTPICK_STACK. */
export default async function startSharedStack(config) {
  const { services, stop, ...stack } = await startStack({
    withApp: true,
    logDirectory: `${config.projects[0].outputDir}/server-logs`,
    ...config.metadata.stackOptions,
  });
  process.env.FIRSTPICK_STACK = JSON.stringify(stack);
  return stop;
}
