import type { Express } from 'express';
import { randomUUID } from 'node:crypto';

import type { Environment } from '@/config';
import { type RunningServer, startHttpServer } from '@/http/listen';

import { createCricketApp } from './cricket/app';
import { createRailApp } from './rail/app';

type StandInFeed = { urlSetting: string; keySetting: string; createApp: (apiKey: string) => Express };

const STAND_IN_FEEDS: StandInFeed[] = [
  { urlSetting: 'RAIL_API_URL', keySetting: 'RAIL_API_KEY', createApp: createRailApp },
  { urlSetting: 'CRICKET_API_URL', keySetting: 'CRICKET_API_KEY', createApp: createCricketApp },
];

type RunningFeeds = {
  /** The address and key of each stand-in, as overrides of the caller's environment. */
  environment: Environment;
  getRequestCount: () => number;
  stop: () => Promise<void>;
};

/** Starts a stand-in for each provider that has no key in `environment`. */
export async function startStandInFeeds(environment: Environment): Promise<RunningFeeds> {
  const overrides: Environment = {};
  const servers: RunningServer[] = [];
  let requestCount = 0;
  for (const { urlSetting, keySetting, createApp } of STAND_IN_FEEDS) {
    if (environment[keySetting]) continue;
    const apiKey = randomUUID();
    const app = createApp(apiKey);
    const server = await startHttpServer((request, response) => {
      requestCount += 1;
      app(request, response);
    });
    servers.push(server);
    overrides[urlSetting] = `${server.url}/v1`;
    overrides[keySetting] = apiKey;
  }

  return {
    environment: overrides,
    getRequestCount: () => requestCount,
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
    },
  };
}
