import {useNavigation, type NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';
import type {DistrictKey} from '@viewing-notes/domain/geography/districts';
import type {PhotoReference} from '@viewing-notes/domain/notes/note-content';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';

export type HomeTabParams = {
  MyNotes: undefined;
  Explore: undefined;
  Saved: undefined;
  Profile: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  /** Opens the draft with this ID, or else the note, or else a new note. */
  NoteEditor: {
    noteId: string;
    /** Set by AdImport; the editor applies it once. */
    importedAd?: {changes: Partial<NoteFormValues>; photo: PhotoReference | null};
  };
  /** The editor passes its note and current values; without them the import starts a new note. */
  AdImport: {noteId: string; values: NoteFormValues} | undefined;
  AdViewer: {imageUri: string};
  NoteDetail: {noteId: string};
  PhotoViewer: {noteId: string; photoIds: string[]; initialIndex: number};
  Compare: {noteIds: string[]};
  ComplexNotes: DistrictKey & {complexName: string; excludedNoteId: string};
  BlockedUsers: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, RouteName>;

export function useRootNavigation(): NativeStackNavigationProp<RootStackParams> {
  return useNavigation<NativeStackNavigationProp<RootStackParams>>();
}
