// Gradle and Xcode run this before they bundle a release. Xcode lists each line that starts with "error:".
import { listReleaseErrors, readBuildSettings } from './settings';

for (const message of listReleaseErrors(readBuildSettings('production'))) {
  console.error(`error: ${message}`);
  process.exitCode = 1;
}
