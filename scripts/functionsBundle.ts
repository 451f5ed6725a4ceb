// How a functions entry is bundled: our code, `domain/` included, in one file; packages left out.
import type { BuildOptions } from 'esbuild';

export function functionsBundleOptions(entry: string, outfile: string): BuildOptions {
  return {
    entryPoints: [entry],
    outfile,
    tsconfig: 'tsconfig.json',
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    sourcemap: true,
    logLevel: 'warning',
  };
}
