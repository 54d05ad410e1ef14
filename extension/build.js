import path from 'node:path';
import webExt from 'web-ext';
import { buildExtension } from './buildExtension.js';

const DIST_DIRECTORY = path.join(import.meta.dirname, 'dist');
const SAFARI_DIRECTORY = path.join(import.meta.dirname, '../mobile/targets/safari/assets');

for (const target of ['chrome', 'firefox']) {
  const sourceDir = path.join(DIST_DIRECTORY, target);
  await buildExtension(target, sourceDir);
  await webExt.cmd.build({
    sourceDir,
    artifactsDir: DIST_DIRECTORY,
    filename: `hopword-${target}.zip`,
    overwriteDest: true,
  });
}
await buildExtension('safari', SAFARI_DIRECTORY);
