import { existsSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import appManifest from '../../package.json' with { type: 'json' };

/** These load a platform-specific binary, so they are copied instead of bundled. */
const NATIVE_PACKAGES = ['@node-rs/argon2', 'sharp'] as const;

/** Optional imports of dependencies, on code paths that the backend does not use. */
const UNUSED_PACKAGES = ['pg-native', 'typescript'];

interface PackageManifest {
  dependencies?: Record<string, string>;
  optionalDependencies?: Record<string, string>;
}

/** Copies a package and its dependencies, except the optional ones that are not installed. */
async function copyPackage(packageName: string, outputDirectory: string): Promise<void> {
  const sourcePath = join('node_modules', packageName);
  const targetPath = join(outputDirectory, sourcePath);
  if (!existsSync(sourcePath) || existsSync(targetPath)) return;
  await cp(sourcePath, targetPath, { recursive: true, dereference: true });

  const manifestText = await readFile(join(sourcePath, 'package.json'), 'utf8');
  const manifest = JSON.parse(manifestText) as PackageManifest;
  for (const name of Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies })) {
    await copyPackage(name, outputDirectory);
  }
}

async function writeManifest(outputDirectory: string): Promise<void> {
  const { dependencies, engines, version } = appManifest;
  const manifest = {
    name: 'pinewater-server',
    version,
    private: true,
    type: 'module',
    engines,
    dependencies: Object.fromEntries(NATIVE_PACKAGES.map(name => [name, dependencies[name]])),
  };
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

/** Replaces `outputDirectory` with `server.js`, `agency.js` and all that they need besides Node. */
export async function packageServer(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: { server: 'backend/main.ts', agency: 'backend/agency/main.ts' },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    sourcesContent: false,
    external: [...NATIVE_PACKAGES, ...UNUSED_PACKAGES],
    // Bundled CommonJS dependencies call `require` for Node's built-in modules.
    banner: {
      js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
    },
    logLevel: 'error',
  });
  for (const packageName of NATIVE_PACKAGES) await copyPackage(packageName, outputDirectory);
  await writeManifest(outputDirectory);
}
