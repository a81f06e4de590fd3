import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ICON, RADIUS, SHADOW, SPACE } from '@wagelight/theme/metrics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { themedStyles, useColors } from '../ui/theme';

export function FloatingTabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[styles.bar, { marginBottom: Math.max(insets.bottom - SPACE.sm, SPACE.sm) }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const focused = index === state.index;
        const { tabBarIcon, tabBarBadge } = descriptors[key]?.options ?? {};
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={focused}
            aria-label={tabBarBadge === undefined ? name : `${name}, ${tabBarBadge}`}
            // React Native gives the tab role no VoiceOver trait, and hints can be switched off.
            accessibilityValue={{ text: `Tab ${index + 1} of ${state.routes.length}` }}
            // As in iOS's own tab bar, labels keep their size and a long press enlarges them.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={name}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View aria-hidden>
              {tabBarIcon?.({
                focused,
                color: focused ? colors.primary.text : colors.muted,
                size: ICON.medium,
              })}
              {tabBarBadge !== undefined && <View style={styles.badge} />}
            </View>
            <View style={[styles.dash, focused && styles.shownDash]} />
            <Text
              variant="caption"
              weight={focused ? 'bold' : 'medium'}
              ink={focused ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1}
            >
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SPACE.md,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.dialog,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.floating,
  },
  tab: {
    flexGrow: 1,
    minHeight: 62,
    alignItems: 'center',
    gap: SPACE.xxs,
    borderRadius: RADIUS.card,
  },
  badge: {
    position: 'absolute',
    top: -SPACE.xxs,
    right: -6,
    width: 8,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary.solid,
  },
  dash: { width: 14, height: 3, borderRadius: RADIUS.pill },
  shownDash: { backgroundColor: colors.primary.text },
}));
