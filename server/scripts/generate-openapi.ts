import { writeFileSync } from 'node:fs';

import { generateOpenApiJson } from '@/openapi';

writeFileSync('openapi.json', generateOpenApiJson());
