// Prints the build settings of a mode as JSON, for Gradle.
import { z } from 'zod';

import { readBuildSettings } from './settings';

const mode = z.enum(['development', 'production']).parse(process.argv[2]);
console.log(JSON.stringify(readBuildSettings(mode)));
