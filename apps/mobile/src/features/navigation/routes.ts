import {useNavigation, type NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';
import type {DistrictKey} from '@viewing-notes/domain/geography/districts';

export type HomeTabParams = {
  MyNotes: undefined;
  Explore: undefined;
  Saved: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  /** Opens the draft with this ID, or else the note, or else a new note. */
  NoteEditor: {noteId: string};
  AdImport: undefined;
  NoteDetail: {noteId: string};
  PhotoViewer: {noteId: string; photoIds: string[]; initialIndex: number};
  Compare: {noteIds: string[]};
  ComplexNotes: DistrictKey & {complexName: string; excludedNoteId: string};
  CostSettings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, RouteName>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
