const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/** Copies the source of the fully qualified `className` from this directory to the Android app. */
module.exports = function withJavaSource(config, className) {
  const sourcePath = `app/src/main/java/${className.replaceAll('.', '/')}.java`;

  async function copySource(modConfig) {
    const outputPath = path.join(modConfig.modRequest.platformProjectRoot, sourcePath);
    await fs.mkdir(path.dirname(outputPath), { recursive: true });
    await fs.copyFile(path.join(__dirname, path.basename(sourcePath)), outputPath);
    return modConfig;
  }

  return withDangerousMod(config, ['android', copySource]);
};
