import { fileURLToPath } from 'node:url';

/** The build is a flat folder of JavaScript; tests run the TypeScript where it lies. */
export const IS_BUILT = import.meta.url.endsWith('.js');

const packageRoot = new URL(IS_BUILT ? '../' : '../../../', import.meta.url);

export function packagePath(relative: string): string {
  return fileURLToPath(new URL(relative, packageRoot));
}
