import { loadSample } from '../../dev/sample/loadSample';
import setUpEmptyTemplate from '../support/setUpEmptyTemplate';
import { startTestBackend } from '../support/startTestBackend';

/** Starts the real backend with the sample, and points the app's `API_URL` at it. */
export async function startSampleBackend() {
  const dropTemplate = await setUpEmptyTemplate();
  const backend = await startTestBackend().finally(dropTemplate);
  await loadSample(backend.context);
  process.env.API_URL = backend.url;
  return backend;
}
