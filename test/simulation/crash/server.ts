import {createApiClient} from '../../../dev/server/apiClient';
import {health} from '../../../server/src/meta/routes';
import {bundleServer, until} from '../../support/serverProcess';

/** The production server bundle as a child process on loopback `port`. */
export const createServerProcess = async (
  databaseUrl: string,
  port: number,
) => {
  const bundle = await bundleServer();
  const api = createApiClient(`http://127.0.0.1:${port}`);
  let runningProcess: ReturnType<typeof bundle.run> | null = null;

  const isHealthy = async () => {
    const {child, output} = runningProcess;
    if (child.exitCode !== null) {
      throw new Error(
        `server exited with code ${child.exitCode}:\n${output()}`,
      );
    }
    return output().includes('Listening') && (await api.send(health, {})).ok;
  };

  const killProcess = async () => {
    runningProcess?.child.kill('SIGKILL');
    await runningProcess?.exitCode;
    runningProcess = null;
  };

  return {
    api,
    killProcess,
    /** Restarts only after `killProcess`: the server must survive the loss of its database. */
    async ensureRunning() {
      runningProcess ??= bundle.run({
        DATABASE_URL: databaseUrl,
        HOST: '127.0.0.1',
        PORT: String(port),
      });
      await until(isHealthy);
    },
    async dispose() {
      await killProcess();
      await bundle.remove();
    },
  };
};
