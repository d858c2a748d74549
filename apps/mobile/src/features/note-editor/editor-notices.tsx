import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FilePen from 'lucide-react-native/icons/file-pen';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner} from '../../ui/banner.tsx';
import {spacing} from '../../ui/tokens.ts';
import type {EditorSession} from './editor-session.ts';

interface EditorNoticesProps {
  session: EditorSession;
  onDiscardDraft(): void;
}

export function EditorNotices({session: {draftOrigin, rejection}, onDiscardDraft}: EditorNoticesProps): ReactElement {
  const {t} = useTranslation(['noteEditor', 'common', 'errors']);
  return (
    <>
      {draftOrigin !== null && (
        <Banner
          icon={FilePen}
          message={t(`draft.restored.${draftOrigin}`)}
          action={{label: t('common:discard.confirm'), onPress: onDiscardDraft}}
        />
      )}
      {rejection !== null && (
        <Banner icon={CircleAlert} tone="danger" message={t([`errors:api.${rejection.code}`, 'errors:unexpected'])} />
      )}
    </>
  );
}

/** Displayed above the scroll view, so that it is visible from every section. */
export function WriteFailureNotice(): ReactElement {
  const {t} = useTranslation('noteEditor');
  return (
    <View style={styles.pinnedNotice}>
      <Banner icon={CircleAlert} tone="danger" message={t('draft.writeFailed')} />
    </View>
  );
}

const styles = StyleSheet.create({
  pinnedNotice: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
});
