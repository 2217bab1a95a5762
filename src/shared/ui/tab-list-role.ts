import { Platform, type ViewProps } from 'react-native';

/** iOS has no trait for a tab. VoiceOver announces the children of a `tabbar` as tabs. */
export const TAB_LIST_ROLE: ViewProps = Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
