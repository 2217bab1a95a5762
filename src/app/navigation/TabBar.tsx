import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/shared/theme';
import { Icon, TAB_LIST_ROLE, Text, Touchable } from '@/shared/ui';

import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View {...TAB_LIST_ROLE} testID="tab-bar" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, tabIndex) => {
        const { name, icon, selectedIcon } = TABS.find((tab) => tab.name === route.name) ?? TABS[0];
        const label = t(`common.tabs.${name}`);
        const isSelected = tabIndex === state.index;
        const color = isSelected ? 'accent' : 'textMuted';

        function selectTab(): void {
          // The selected tab's stack handles this event by returning to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(name);
        }

        // Five labels cannot grow. As in the system's tab bar, iOS magnifies one on a long press instead.
        return (
          <Touchable
            key={name}
            role="tab"
            accessibilityLabel={label}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={selectTab}
            style={styles.tab}
          >
            <Icon source={isSelected ? selectedIcon : icon} size={26} color={color} />
            <Text
              variant="tiny"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.background },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', gap: 1 },
}));
