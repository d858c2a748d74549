import {createId} from '../../data/create-id.ts';
import {useRootNavigation} from './routes.ts';

export function useOpenNewNote(): () => void {
  const navigation = useRootNavigation();
  return () => {
    // The second tap of a double tap arrives after the editor has taken the focus.
    if (navigation.isFocused()) {
      navigation.navigate('NoteEditor', {noteId: createId()});
    }
  };
}
