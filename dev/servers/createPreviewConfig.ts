import type { ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import react from '@vitejs/plugin-react';
import { mergeConfig, type Connect, type InlineConfig } from 'vite';
import type { Mail } from '../../backend/mail/enqueueMail';
import { resolveProjectPath } from '../../map/build/resolveProjectPath';
import { faultSchema, type Fault } from './fault';
import { LOOPBACK } from './listenOnLoopback';
import type { Backend } from './startBackend';

/** The reply of `GET /preview/status`, which the preview's controls poll. */
export interface PreviewStatus {
  hasSample: boolean;
  fault: Fault | null;
  mail: Mail[];
}

// The `.web.*` extensions select the web builds of libraries. The project has no such files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-qrcode-svg ships JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export function createBundlerConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    mode,
    logLevel: 'warn',
    root: resolveProjectPath('dev/web'),
    publicDir: resolveProjectPath('out/assets'),
    cacheDir: resolveProjectPath('node_modules/.vite'),
    appType: 'mpa',
    plugins: [react()],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    build: {
      outDir: resolveProjectPath('out/web'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
  };
}

function sendJson(response: ServerResponse, body: unknown): void {
  response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

interface PreviewOptions {
  backend: Backend;
  hasSample: boolean;
  port: number;
  strictPort: boolean;
}

/** Serves the API at `/api`, the cashier at `/cashier` and the controls' state at `/preview`. */
export function createPreviewConfig({
  backend,
  hasSample,
  port,
  strictPort,
}: PreviewOptions): InlineConfig {
  const { faultProxy, mailCatcher, cashier } = backend;

  function getStatus(): PreviewStatus {
    return { hasSample, fault: faultProxy.getFault(), mail: mailCatcher.messages };
  }

  function mountRoutes({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use('/api', faultProxy.handleRequest);
    middlewares.use('/preview/status', (_request, response) => sendJson(response, getStatus()));
    middlewares.use('/preview/fault', (request, response, next) => {
      json(request)
        .then(body => faultProxy.setFault(faultSchema.nullable().parse(body)))
        .then(() => sendJson(response, getStatus()), next);
    });
  }

  const serverOptions = { host: LOOPBACK, port, strictPort, proxy: { '/cashier/': cashier.url } };
  return mergeConfig(createBundlerConfig('development'), {
    server: serverOptions,
    preview: serverOptions,
    plugins: [
      {
        name: 'pinewater-preview',
        configureServer: mountRoutes,
        configurePreviewServer: mountRoutes,
      },
    ],
  });
}
