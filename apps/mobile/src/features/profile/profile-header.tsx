import Pencil from 'lucide-react-native/icons/pencil';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../ui/card.tsx';
import {IconButton} from '../../ui/icon-button.tsx';
import {Text} from '../../ui/text.tsx';
import {spacing} from '../../ui/tokens.ts';
import {Touchable} from '../../ui/touchable.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {Avatar} from '../account/avatar.tsx';
import {DisplayNameSheet} from '../publishing/display-name-sheet.tsx';
import {AvatarSheet} from './avatar-sheet.tsx';

const COUNT_FIELDS = ['noteCount', 'publicNoteCount', 'likesReceivedCount'] as const;

export function ProfileHeader(): ReactElement {
  const {t} = useTranslation('profile');
  const profile = useLocalQuery(({settings}) => settings.getProfile());
  const [openSheet, setOpenSheet] = useState<'avatar' | 'displayName' | null>(null);

  function closeSheet(): void {
    setOpenSheet(null);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable aria-label={t('avatar.change')} onPress={() => setOpenSheet('avatar')}>
          <Avatar displayName={profile.displayName} avatarUrl={profile.avatarUrl} size={64} />
        </Touchable>
        <View style={styles.names}>
          <Text variant="title">{profile.displayName || t('anonymous')}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`signedInWith.${profile.authProvider}`)}
          </Text>
        </View>
        <IconButton
          icon={Pencil}
          color="primary"
          label={t('displayName.edit')}
          onPress={() => setOpenSheet('displayName')}
        />
      </View>
      <View style={styles.counts}>
        {COUNT_FIELDS.map((field) => (
          <View
            key={field}
            accessible
            role="group"
            aria-label={`${t(`counts.${field}`)}: ${profile[field]}`}
            style={styles.count}
          >
            <Text variant="title">{profile[field]}</Text>
            <Text variant="caption" color="textSecondary" style={styles.countLabel}>
              {t(`counts.${field}`)}
            </Text>
          </View>
        ))}
      </View>
      {openSheet === 'avatar' && <AvatarSheet hasAvatar={profile.avatarUrl !== null} onClose={closeSheet} />}
      {openSheet === 'displayName' && <DisplayNameSheet onConfirm={closeSheet} onClose={closeSheet} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.lg, paddingVertical: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  names: {flex: 1},
  counts: {flexDirection: 'row'},
  count: {flex: 1, alignItems: 'center'},
  countLabel: {textAlign: 'center'},
});
