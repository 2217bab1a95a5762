import express, { type Express } from 'express';

import { PAGE_SIZE } from '@/cricket/provider/match-list';

import { buildMatchInfo, buildMatchRow, buildShortRow } from './match-rows';
import { listSampleMatches } from './sample-matches';
import { SAMPLE_SERIES } from './sample-series';

/** A quota that allows the shortest cache lifetime. */
const QUOTA_INFO = { hitsToday: 1, hitsUsed: 1, hitsLimit: 100_000 };

/** Creates a stand-in for the endpoints of CricAPI v1 that the server calls. */
export function createCricketApp(apiKey: string, seriesList = SAMPLE_SERIES): Express {
  const app = express();

  function buildSuccess(data: object, pageInfo: object = {}): object {
    return { apikey: apiKey, data, status: 'success', info: { ...QUOTA_INFO, ...pageInfo } };
  }

  app.use(({ query }, response, next) => {
    if (query.apikey === apiKey) next();
    else response.json({ status: 'failure', reason: 'Invalid API Key' });
  });

  app.get('/v1/currentMatches', ({ query }, response) => {
    const offset = Number(query.offset ?? 0);
    const matches = listSampleMatches(Date.now(), seriesList).filter((match) => match.state !== 'fixture');
    const rows = matches.slice(offset, offset + PAGE_SIZE).map(buildMatchRow);
    response.json(buildSuccess(rows, { offsetRows: offset, totalRows: matches.length }));
  });

  app.get('/v1/cricScore', (_request, response) => {
    response.json(buildSuccess(listSampleMatches(Date.now(), seriesList).map(buildShortRow)));
  });

  app.get('/v1/match_info', ({ query }, response) => {
    const match = listSampleMatches(Date.now(), seriesList).find(({ id }) => id === query.id);
    response.json(match ? buildSuccess(buildMatchInfo(match)) : { status: 'failure', reason: 'Not a sample match' });
  });

  return app;
}
