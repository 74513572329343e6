export default function tearDownBackend() {
  return globalThis.sampleBackend.stop();
}
