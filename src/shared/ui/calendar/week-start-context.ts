import { createContext } from 'react';

import type { WeekStart } from '@/domain/time';

export const WeekStartContext = createContext<WeekStart>('sun');
