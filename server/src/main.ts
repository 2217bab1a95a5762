import { parseConfig } from '@/config';
import { startServer } from '@/server';
import { waitForShutdownSignal } from '@/shutdown';

const server = await startServer(parseConfig(process.env));
await waitForShutdownSignal();
await server.stop();
