import { readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { build } from 'esbuild'
import { projectPath } from './paths'

const EXTERNAL = ['firebase-admin', 'firebase-functions']
const NODE_RUNTIME = '24'

/** Bundles the Cloud Functions, with all that they use of src/utils, into a folder that can be deployed alone. */
export async function bundleFunctions(folder: string, region: string): Promise<void> {
  await build({
    entryPoints: [projectPath('functions', 'index.ts')],
    outdir: folder,
    bundle: true,
    // Keeps each `import()` out of the cold start.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    charset: 'utf8',
    external: EXTERNAL,
    define: { 'process.env.PROCUREMENT_REGION': JSON.stringify(region) },
    // Bundled CommonJS libraries require Node's own modules.
    banner: {
      js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
    },
    logLevel: 'silent',
  })

  const { packages } = JSON.parse(readFileSync(projectPath('package-lock.json'), 'utf8'))
  const manifest = {
    name: 'enterprise-procurement-functions',
    private: true,
    type: 'module',
    main: 'index.js',
    engines: { node: NODE_RUNTIME },
    dependencies: Object.fromEntries(EXTERNAL.map((name) => [name, packages[`node_modules/${name}`].version])),
  }
  writeFileSync(join(folder, 'package.json'), JSON.stringify(manifest, null, 2))
}
