import express, {Router} from 'express';
import helmet from 'helmet';
import {join} from 'node:path';

/** The portal's built files. Any path that is not a file is one of its pages. */
export const servePortal = (directory: string): Router =>
  Router()
    .use(
      helmet({
        contentSecurityPolicy: {
          directives: {
            fontSrc: ["'self'", 'data:'],
            styleSrc: ["'self'", "'unsafe-inline'"],
            // It would stop the portal from loading over plain HTTP.
            upgradeInsecureRequests: null,
          },
        },
      }),
    )
    .use(
      '/assets',
      express.static(join(directory, 'assets'), {
        immutable: true,
        maxAge: '1y',
        fallthrough: false,
      }),
    )
    .use(express.static(directory))
    .get('/{*page}', (_request, response) =>
      response.sendFile('index.html', {root: directory}),
    );
