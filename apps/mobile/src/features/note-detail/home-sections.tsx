import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import {getPartyName} from '@viewing-notes/domain/notes/party-name';
import Star from 'lucide-react-native/icons/star';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../ui/badge.tsx';
import {Card} from '../../ui/card.tsx';
import {Text} from '../../ui/text.tsx';
import {NearbyCard} from '../nearby/nearby-card.tsx';
import {PriceReferenceCard} from '../prices/price-reference-card.tsx';
import {CostsCard} from './costs-card.tsx';
import {HomeDetailsCard, type HomeSectionProps} from './home-details-card.tsx';
import {ScoresCard} from './scores-card.tsx';

/** The sections that the owner and readers both see. A section without data renders nothing. */
export function HomeSections({noteId, home, isPublic}: HomeSectionProps): ReactElement {
  const {t} = useTranslation('note');
  return (
    <>
      <ScoresCard scores={home} />
      {home.notes !== null && (
        <Card title={t('fields.notes')}>
          <Text selectable>{home.notes}</Text>
        </Card>
      )}
      <PriceReferenceCard home={home} />
      <CostsCard home={home} />
      <HomeDetailsCard noteId={noteId} home={home} isPublic={isPublic} />
      {home.location !== null && <NearbyCard location={home.location} />}
      <AgentCard home={home} />
    </>
  );
}

function AgentCard({home}: {home: HomeDescription}): ReactElement | null {
  const {t} = useTranslation('note');
  const {partyType, rating, comment} = home.agentRating;
  if (partyType === 'none' && rating === null && comment === null) {
    return null;
  }
  const partyName = getPartyName(partyType, home.dealType);
  return (
    <Card
      title={partyName === 'none' ? t('fields.partyType') : t(`partyType.${partyName}`)}
      accessory={
        rating !== null && (
          <Badge
            tone="primary"
            icon={Star}
            label={`${rating} / 5`}
            accessibilityLabel={`${t('fields.agentRating')}: ${rating}`}
          />
        )
      }
    >
      {comment !== null && <Text selectable>{comment}</Text>}
    </Card>
  );
}
