import express, { type Express, type Response } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { buildPnrData } from './pnr-response';
import { MAINTENANCE_PNR } from './sample-bookings';
import { findSampleTrain, STATION_NAMES } from './sample-trains';
import { buildBetweenData, buildScheduleData, buildSearchData } from './train-responses';

const searchQuerySchema = z.object({ q: z.string(), limit: z.coerce.number().default(10) });
const betweenQuerySchema = z.object({ date: z.iso.date().optional(), byCity: z.stringbool().default(false) });

function buildMeta(): object {
  return { timestamp: new Date().toISOString(), traceId: randomUUID() };
}

function sendData(response: Response, data: object): void {
  response.json({ success: true, data, meta: buildMeta() });
}

function sendFailure(response: Response, status: number, code: string, message: string): void {
  response.status(status).json({ success: false, error: { code, message }, meta: buildMeta() });
}

/** Creates a stand-in for the endpoints of RailRadar API v1 that the server calls. */
export function createRailApp(apiKey: string): Express {
  const app = express();

  app.use((request, response, next) => {
    if (request.get('Authorization') === `Bearer ${apiKey}`) next();
    else sendFailure(response, 401, 'UNAUTHORIZED', 'The bearer token is not the API key');
  });

  app.get('/v1/lookup/stations', (_request, response) => sendData(response, STATION_NAMES));

  app.get('/v1/lookup/search/trains', (request, response) => {
    const { q, limit } = searchQuerySchema.parse(request.query);
    sendData(response, buildSearchData(q, limit));
  });

  app.get('/v1/trains/between/:from/:to', ({ params, query }, response) => {
    const areStationsKnown = params.from in STATION_NAMES && params.to in STATION_NAMES;
    if (areStationsKnown) sendData(response, buildBetweenData({ ...params, ...betweenQuerySchema.parse(query) }));
    else sendFailure(response, 404, 'STATION_NOT_FOUND', `${params.from} or ${params.to} is not a sample station`);
  });

  app.get('/v1/trains/:number', ({ params }, response) => {
    const train = findSampleTrain(params.number);
    if (train) sendData(response, buildScheduleData(train));
    else sendFailure(response, 404, 'TRAIN_NOT_FOUND', `${params.number} is not a sample train`);
  });

  app.get(`/v1/pnr/${MAINTENANCE_PNR}`, (_request, response) => {
    sendFailure(response, 503, 'PRS:MAINTENANCE', 'The reservation system is closed');
  });

  app.get('/v1/pnr/:pnr', ({ params }, response) => {
    const data = buildPnrData(params.pnr);
    if (data) sendData(response, data);
    else sendFailure(response, 404, 'PRS:PNR_FLUSHED', `${params.pnr} is not a sample PNR`);
  });

  app.use((_request, response) => sendFailure(response, 404, 'NOT_FOUND', 'Route not found'));
  return app;
}
