import type {RequestHandler} from 'express';
import type {Server} from 'node:http';
import {join} from 'node:path';
import {reasonOf, runCommand} from '../server/src/command';
import {SAMPLE_ADMIN, SAMPLE_LOGINS, SAMPLE_PASSWORD} from './server/seed';
import {startApi} from './server/startApi';

const startPreview = async (): Promise<string> => {
  const {createServer} = await import('vite');
  const preview = await createServer({
    configFile: join(__dirname, 'preview/vite.config.ts'),
    clearScreen: false,
    server: {port: Number(process.env.PREVIEW_PORT || 5173)},
  });
  await preview.listen();
  return `App preview  ${preview.resolvedUrls?.local[0]}`;
};

const servePortal = async (server: Server): Promise<RequestHandler> => {
  const {createServer} = await import('vite');
  const portal = await createServer({
    configFile: join(__dirname, '../portal/vite.config.ts'),
    clearScreen: false,
    server: {middlewareMode: true, hmr: {server}},
  });
  return (request, response, next) =>
    request.path === '/portal'
      ? response.redirect('/portal/')
      : portal.middlewares(request, response, next);
};

const TEST_LOGINS = `Test logins, all with the password ${SAMPLE_PASSWORD}
  Portal     ${SAMPLE_ADMIN.email}
  Phone      operator code ${SAMPLE_LOGINS[0]?.operatorCode}, staff ID ${SAMPLE_LOGINS.map(login => login.staffId).join(', ')}`;

const describeApi = (api: {url: string; hasSample: boolean}): string =>
  `Portal       ${api.url}/portal/
API          ${api.url} (described at /openapi.json)
Mail         ${api.url}/dev/mail

${api.hasSample ? TEST_LOGINS : 'This database has operators of its own, so no test logins were added.'}`;

const describeFailure = (error: NodeJS.ErrnoException): string => `
The API and the portal did not start: ${reasonOf(error)}.
${
  error.code === 'EADDRINUSE'
    ? 'Set PORT to a free port.'
    : 'They need PostgreSQL. Start it, or set DATABASE_URL=postgres://user:password@host:5432/farestub_dev'
}
The app preview works without them, in standalone mode.`;

runCommand(async () => {
  process.env.API_URL ||= `http://127.0.0.1:${process.env.PORT || 3000}`;
  const lines = await Promise.all([
    startPreview(),
    startApi(servePortal).then(describeApi, describeFailure),
  ]);
  console.log(`\n${lines.join('\n')}\n`);
});
