import type { ReactElement } from 'react';

import type { Train } from '@/domain/trains';
import { Text } from '@/shared/ui';

export function TrainName({ number, name }: Train): ReactElement {
  return (
    <Text weight="semibold">
      <Text color="textMuted" isTabular>{`${number}  `}</Text>
      {name}
    </Text>
  );
}
