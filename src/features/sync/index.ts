import type { FeatureScreens } from '@/shared/navigation';
import type { FC } from 'react';
import type { PropsWithChildren } from 'react';

export const syncScreens: FeatureScreens = {};
export const SyncProvider: FC<PropsWithChildren> = ({ children }) => children;
export const SyncSettings: FC = () => null;
