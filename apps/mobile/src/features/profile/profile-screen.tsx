import {VISIBILITIES} from '@viewing-notes/domain/notes/note-enums';
import Ban from 'lucide-react-native/icons/ban';
import Calculator from 'lucide-react-native/icons/calculator';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Card} from '../../ui/card.tsx';
import {ListRow} from '../../ui/list-row.tsx';
import {SegmentedControl} from '../../ui/segmented-control.tsx';
import {spacing} from '../../ui/tokens.ts';
import {useLocalQuery} from '../account/account-context.ts';
import {useSyncOnFocus} from '../account/use-sync-on-focus.ts';
import {CostSettingsSheet} from '../costs/cost-settings-sheet.tsx';
import {useOpenWebPage} from '../device/use-open-url.ts';
import {useLocalWrite} from '../errors/use-local-write.ts';
import {useExport} from '../export/use-export.ts';
import {tabContentStyle, TabScreen} from '../home/tab-screen.tsx';
import {useRootNavigation} from '../navigation/routes.ts';
import {ProfileHeader} from './profile-header.tsx';
import {useSignOut} from './use-sign-out.ts';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation(['profile', 'note', 'common']);
  const navigation = useRootNavigation();
  const runLocalWrite = useLocalWrite();
  const openWebPage = useOpenWebPage();
  const exportNotes = useExport();
  const signOut = useSignOut();
  const [isEditingCosts, setIsEditingCosts] = useState(false);
  const defaultVisibility = useLocalQuery(({settings}) => settings.getProfile().defaultVisibility);
  useSyncOnFocus();
  return (
    <TabScreen title={t('common:tabs.profile')}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[tabContentStyle, styles.content]}>
        <ProfileHeader />
        <Card title={t('defaultVisibility')}>
          <SegmentedControl
            label={t('defaultVisibility')}
            options={VISIBILITIES.map((value) => ({value, label: t(`note:visibility.${value}`)}))}
            value={defaultVisibility}
            onChange={(value) => runLocalWrite(({settings}) => settings.updateProfile({defaultVisibility: value}))}
          />
        </Card>
        <Card style={styles.rows}>
          <ListRow
            icon={Calculator}
            label={t('costSettings.title')}
            hasChevron
            onPress={() => setIsEditingCosts(true)}
          />
          <ListRow
            icon={Ban}
            label={t('blockedUsers')}
            hasChevron
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <ListRow icon={FileSpreadsheet} label={t('export.csv')} onPress={() => exportNotes('csv')} />
          <ListRow icon={FileBraces} label={t('export.json')} onPress={() => exportNotes('json')} />
        </Card>
        <Card style={styles.rows}>
          <ListRow icon={FileText} label={t('common:webPages.terms')} hasChevron onPress={() => openWebPage('terms')} />
          <ListRow
            icon={ShieldCheck}
            label={t('common:webPages.privacy')}
            hasChevron
            onPress={() => openWebPage('privacy')}
          />
          <ListRow icon={Mail} label={t('common:webPages.support')} hasChevron onPress={() => openWebPage('support')} />
        </Card>
        <Card style={styles.rows}>
          <ListRow icon={LogOut} label={t('signOut.label')} onPress={signOut} />
          <ListRow
            icon={Trash}
            label={t('deleteAccount.label')}
            isDestructive
            hasChevron
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </ScrollView>
      {isEditingCosts && <CostSettingsSheet onClose={() => setIsEditingCosts(false)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
  rows: {gap: 0, paddingVertical: spacing.xs},
});
