import {DefaultTheme, NavigationContainer, type Theme} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AdImportScreen} from '../features/ad-import/ad-import-screen.tsx';
import {AdViewerScreen} from '../features/ad-import/ad-viewer-screen.tsx';
import {CompareScreen} from '../features/compare/compare-screen.tsx';
import {ComplexNotesScreen} from '../features/explore/complex-notes-screen.tsx';
import {BlockedUsersScreen} from '../features/moderation/blocked-users-screen.tsx';
import type {RootStackParams} from '../features/navigation/routes.ts';
import {NoteDetailScreen} from '../features/note-detail/note-detail-screen.tsx';
import {PhotoViewerScreen} from '../features/note-detail/photo-viewer-screen.tsx';
import {NoteEditorScreen} from '../features/note-editor/note-editor-screen.tsx';
import {DeleteAccountScreen} from '../features/profile/delete-account-screen.tsx';
import {useColors, useIsDarkMode} from '../ui/theme.ts';
import {HomeTabs} from './home-tabs.tsx';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const {t} = useTranslation(['common', 'adImport', 'compare', 'profile']);
  const {primary, background, surface, text, border, danger} = useColors();
  const theme: Theme = {
    dark: useIsDarkMode(),
    fonts: DefaultTheme.fonts,
    colors: {primary, background, card: surface, text, border, notification: danger},
  };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{
          headerStyle: {backgroundColor: background},
          headerTintColor: text,
          headerTitleAlign: 'center',
          headerTitleStyle: {fontSize: 17, fontWeight: '700'},
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
        }}
      >
        <Stack.Screen name="Home" component={HomeTabs} options={{headerShown: false, title: t('appName')}} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="AdImport" component={AdImportScreen} options={{title: t('importFromAd')}} />
        <Stack.Screen
          name="AdViewer"
          component={AdViewerScreen}
          options={{title: t('adImport:adImage'), animation: 'fade'}}
        />
        <Stack.Screen name="NoteDetail" component={NoteDetailScreen} options={{title: ''}} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} options={{animation: 'fade'}} />
        <Stack.Screen name="Compare" component={CompareScreen} options={{title: t('compare:title')}} />
        <Stack.Screen
          name="ComplexNotes"
          component={ComplexNotesScreen}
          options={({route}) => ({title: route.params.complexName})}
        />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} options={{title: t('profile:blockedUsers')}} />
        <Stack.Screen
          name="DeleteAccount"
          component={DeleteAccountScreen}
          options={{title: t('profile:deleteAccount.label')}}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
