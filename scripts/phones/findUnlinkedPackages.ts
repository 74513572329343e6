import { existsSync } from 'node:fs';
import type { PhonePlatform } from './buildReleaseBundle';
import { runReactNative } from './runReactNative';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> }>;
}

const PACKAGE_NAME = /^node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** The bundled packages that have native code, but that autolinking leaves out for `platform`. */
export function findUnlinkedPackages(platform: PhonePlatform, modulePaths: string[]): string[] {
  const { dependencies } = JSON.parse(runReactNative(['config'])) as AutolinkingConfig;
  const packageNames = new Set(modulePaths.flatMap(path => PACKAGE_NAME.exec(path)?.[1] ?? []));
  return [...packageNames]
    .filter(name => existsSync(`node_modules/${name}/android`))
    .filter(name => !dependencies[name]?.platforms[platform]);
}
