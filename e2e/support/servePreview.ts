import { createServer } from 'node:http';
import path from 'node:path';

import serveStatic from 'serve-handler';

import { APP_URL } from './addresses';

const PREVIEW_DIRECTORY = path.resolve(__dirname, '..', '..', 'dev', 'dist');
const { hostname, port } = new URL(APP_URL);

createServer((request, response) =>
  serveStatic(request, response, { public: PREVIEW_DIRECTORY }),
).listen(Number(port), hostname);
