import type { ReactElement } from 'react';

import { createThemedStyles } from '@/shared/theme';

import { CompactView } from './CompactView';
import { TAB_LIST_ROLE } from './tab-list-role';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  tabs: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function UnderlineTabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactElement {
  const styles = useStyles();

  return (
    <CompactView {...TAB_LIST_ROLE} style={styles.list}>
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            accessibilityLabel={tab.label}
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text weight={isSelected ? 'semibold' : 'medium'} color={isSelected ? 'text' : 'textMuted'} align="center">
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </CompactView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  tab: { flex: 1, marginBottom: -1, padding: 4, borderBottomWidth: 2, borderColor: 'transparent' },
  selectedTab: { borderColor: colors.text },
}));
