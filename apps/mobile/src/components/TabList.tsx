import { Platform, View, type ViewProps } from 'react-native';

/** iOS has no trait for `tab` or `tablist`: VoiceOver calls the children of a `tabbar` tabs. */
const ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

/** The parent of controls whose role is `tab`. View flattening would otherwise take them out of it. */
export function TabList(props: ViewProps) {
  return <View {...props} {...ROLE_PROPS} collapsable={false} />;
}
