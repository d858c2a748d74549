import {createBottomTabNavigator, type BottomTabNavigationOptions} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Compass from 'lucide-react-native/icons/compass';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ExploreScreen} from '../features/explore/explore-screen.tsx';
import {MyNotesScreen} from '../features/my-notes/my-notes-screen.tsx';
import type {HomeTabParams} from '../features/navigation/routes.ts';
import {ProfileScreen} from '../features/profile/profile-screen.tsx';
import {SavedScreen} from '../features/saved/saved-screen.tsx';
import {Text} from '../ui/text.tsx';
import {useColors} from '../ui/theme.ts';

const TAB_BAR_HEIGHT = 58;
/** A larger label does not fit in TAB_BAR_HEIGHT. */
const MAX_LABEL_FONT_SCALE = 1.3;

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs(): ReactElement {
  const {t} = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: ({color, children}) => (
          <Text variant="badge" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE} numberOfLines={1} style={{color}}>
            {children}
          </Text>
        ),
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}
    >
      <Tabs.Screen name="MyNotes" component={MyNotesScreen} options={describeTab(t('tabs.myNotes'), NotebookPen)} />
      <Tabs.Screen name="Explore" component={ExploreScreen} options={describeTab(t('tabs.explore'), Compass)} />
      <Tabs.Screen name="Saved" component={SavedScreen} options={describeTab(t('tabs.saved'), Bookmark)} />
      <Tabs.Screen name="Profile" component={ProfileScreen} options={describeTab(t('tabs.profile'), UserRound)} />
    </Tabs.Navigator>
  );
}

function describeTab(title: string, TabIcon: LucideIcon): BottomTabNavigationOptions {
  // The default accessibility label on iOS appends untranslated English.
  return {title, tabBarAccessibilityLabel: title, tabBarIcon: ({color}) => <TabIcon color={color} size={24} />};
}
