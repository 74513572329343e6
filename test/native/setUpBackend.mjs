import { tsImport } from 'tsx/esm/api';

/** Jest would compile the backend with React Native's Babel preset, so tsx loads it instead. */
export default async function setUpBackend() {
  const { startSampleBackend } = await tsImport('./startSampleBackend.ts', import.meta.url);
  globalThis.sampleBackend = await startSampleBackend();
}
