import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';

type Variables = Record<string, string | undefined>;

const clientIdSchema = z
  .string()
  .regex(/^[\w-]+\.apps\.googleusercontent\.com$/, 'must be an OAuth client id ending in .apps.googleusercontent.com');

const releaseSettingsSchema = z.object({
  BACKEND_URL: z.url('must be a URL').startsWith('https://', 'must start with https://'),
  GOOGLE_ANDROID_CLIENT_ID: clientIdSchema.optional(),
  GOOGLE_IOS_CLIENT_ID: clientIdSchema.optional(),
});

function readEnvFile(filePath: string): Variables {
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

/** Returns the settings that react-native-dotenv compiles into a bundle of `mode`: the first non-empty value of each. */
export function readBuildSettings(mode: string, directory = '.', environment: Variables = process.env): Variables {
  const fileNames = [`.env.${mode}.local`, '.env.local', `.env.${mode}`, '.env'];
  const sources = [environment, ...fileNames.map((fileName) => readEnvFile(path.join(directory, fileName)))];
  const names = Object.keys(releaseSettingsSchema.shape);
  return Object.fromEntries(names.map((name) => [name, sources.map((source) => source[name]).find(Boolean)]));
}

/** Returns a message for each rule of a release build that `settings` break. */
export function listReleaseErrors(settings: Variables): string[] {
  const issues = releaseSettingsSchema.safeParse(settings).error?.issues ?? [];
  return issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} ${issue.message} in a release build, received "${settings[name] ?? ''}"`;
  });
}
