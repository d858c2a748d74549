import {formatPrice} from '@viewing-notes/domain/format/format-price';
import type {NoteContent} from '@viewing-notes/domain/notes/note-content';
import {findPhoneNumbers} from '@viewing-notes/domain/notes/phone-numbers';
import {isWebUrl} from '@viewing-notes/domain/validation/web-url';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Lock from 'lucide-react-native/icons/lock';
import Phone from 'lucide-react-native/icons/phone';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../i18n/use-language.ts';
import {Badge} from '../../ui/badge.tsx';
import {Card} from '../../ui/card.tsx';
import {createFact, FactList} from '../../ui/fact-list.tsx';
import {ListRow} from '../../ui/list-row.tsx';
import {useOpenUrl} from '../device/use-open-url.ts';

export function PrivateDetailsCard({content}: {content: NoteContent}): ReactElement | null {
  const {t} = useTranslation(['noteDetail', 'note']);
  const language = useLanguage();
  const openUrl = useOpenUrl();
  const {contactDetails, listingUrl, offerPrice, privateRemarks} = content.privateDetails;
  if ([contactDetails, listingUrl, offerPrice, privateRemarks].every((value) => value === null)) {
    return null;
  }
  return (
    <Card title={t('privateDetails.title')} accessory={<Badge icon={Lock} label={t('note:ownerOnly')} />}>
      <FactList
        facts={[
          createFact(t('note:fields.offerPrice'), offerPrice, (price) =>
            formatPrice(price, content.dealType, language),
          ),
          {label: t('note:fields.contactDetails'), value: contactDetails},
          {label: t('note:fields.privateRemarks'), value: privateRemarks},
        ]}
      />
      {findPhoneNumbers(contactDetails ?? '').map((phoneNumber) => (
        <ListRow
          key={phoneNumber}
          icon={Phone}
          label={t('privateDetails.call', {phoneNumber})}
          onPress={() => openUrl(`tel:${phoneNumber}`)}
        />
      ))}
      {listingUrl !== null && isWebUrl(listingUrl) && (
        <ListRow
          icon={ExternalLink}
          label={t('note:fields.listingUrl')}
          value={listingUrl}
          onPress={() => openUrl(listingUrl)}
        />
      )}
    </Card>
  );
}
