import type { ReactElement } from 'react';

import { Icon, type IconSource, ListRow } from '@/shared/ui';

type Props = { icon: IconSource; title: string; color?: 'accent' | 'danger'; onPress: () => void };

export function ActionRow({ icon, title, color = 'accent', onPress }: Props): ReactElement {
  return (
    <ListRow
      title={title}
      actionColor={color}
      leading={<Icon source={icon} size={22} color={color} />}
      hasChevron={false}
      onPress={onPress}
    />
  );
}
