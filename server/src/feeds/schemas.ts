import { z } from 'zod';

export const fetchedAtSchema = z.iso.datetime().describe('When the server received this data from the provider');
