// The five tabs.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components';
import { useTheme } from '@/context/ThemeContext';
import { useCartItems } from '@/hooks/useCart';
import { fonts } from '@/theme';
import { TAB_ROUTES } from './routes';

const TAB_BAR_HEIGHT = 64;

const Tab = createBottomTabNavigator();

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const cartItemCount = useCartItems().data?.length;
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottom }],
        tabBarBadgeStyle: [
          styles.badge,
          { backgroundColor: colors.primary, color: colors.onPrimary },
        ],
      }}
    >
      {TAB_ROUTES.map(({ name, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`tabs.${name}`),
            tabBarAccessibilityLabel: t(`tabs.${name}`),
            tabBarBadge: name === 'Cart' && cartItemCount > 0 ? cartItemCount : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'textSecondary'}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4 },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: fonts.bold, fontSize: 11 },
});
