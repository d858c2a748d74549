import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../ui/button.tsx';
import {useRootNavigation} from '../navigation/routes.ts';

interface EditorHeaderOptions {
  isNewNote: boolean;
  isSaveDisabled: boolean;
  onSave(): void;
}

export function useEditorHeader({isNewNote, isSaveDisabled, onSave}: EditorHeaderOptions): void {
  const {t} = useTranslation(['common', 'noteEditor']);
  const navigation = useRootNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      title: isNewNote ? t('newNote') : t('noteEditor:editTitle'),
      headerLeft: () => <Button variant="text" isInHeader label={t('cancel')} onPress={navigation.goBack} />,
      headerRight: () => (
        <Button variant="text" isInHeader label={t('save')} isDisabled={isSaveDisabled} onPress={onSave} />
      ),
    });
  }, [isNewNote, isSaveDisabled, navigation, onSave, t]);
}
