import { build } from 'vite';
import { createTemporaryDatabase } from '../../dev/database/manageDatabases';
import { loadSample } from '../../dev/sample/loadSample';
import { createBundlerConfig } from '../../dev/servers/createPreviewConfig';
import { startBackend } from '../../dev/servers/startBackend';
import { buildMap } from '../../map/build/buildMap';
import setUpEmptyTemplate from './setUpEmptyTemplate';

async function setUpSampleTemplate() {
  const template = await createTemporaryDatabase(process.env.EMPTY_TEMPLATE_DATABASE);
  const backend = await startBackend({ DATABASE_URL: template.url });
  await loadSample(backend.context).finally(backend.stop);
  process.env.SAMPLE_TEMPLATE_DATABASE = template.name;
  return template.drop;
}

async function buildPreview() {
  await buildMap();
  // A development build keeps React's warnings, which fail a test.
  process.env.NODE_ENV = 'development';
  await build(createBundlerConfig('development'));
}

export default async function setUpBrowserTests() {
  const dropEmptyTemplate = await setUpEmptyTemplate();
  const [dropSampleTemplate] = await Promise.all([setUpSampleTemplate(), buildPreview()]);
  return async () => {
    await dropSampleTemplate();
    await dropEmptyTemplate();
  };
}
