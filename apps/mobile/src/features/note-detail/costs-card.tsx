import {formatPrice} from '@viewing-notes/domain/format/format-price';
import {calculateMonthlyCost, estimateMortgage} from '@viewing-notes/domain/notes/costs';
import type {HomeDescription} from '@viewing-notes/domain/notes/note-content';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useLanguage} from '../../i18n/use-language.ts';
import {Card} from '../../ui/card.tsx';
import {createFact, FactList, omitUnknownFacts} from '../../ui/fact-list.tsx';
import {IconButton} from '../../ui/icon-button.tsx';
import {Text} from '../../ui/text.tsx';
import {useLocalQuery} from '../account/account-context.ts';
import {CostSettingsSheet} from '../profile/cost-settings-sheet.tsx';
import {useHomeFacts} from './use-home-facts.ts';

export function CostsCard({home}: {home: HomeDescription}): ReactElement | null {
  const {t} = useTranslation(['noteDetail', 'note']);
  const language = useLanguage();
  const costSettings = useLocalQuery(({settings}) => settings.getPreferences().costSettings);
  const {costs} = useHomeFacts(home);
  const [isEditingSettings, setIsEditingSettings] = useState(false);

  function formatMonthlyAmount(amount: number): string {
    return formatPrice(amount, 'rent', language);
  }

  const monthlyCost = calculateMonthlyCost(home, costSettings);
  const mortgage = estimateMortgage(home, costSettings);
  const facts = omitUnknownFacts([
    createFact(t('note:fields.monthlyCost'), monthlyCost, formatMonthlyAmount),
    ...costs,
    createFact(t('costs.downPayment'), mortgage?.downPayment ?? null, (amount) => formatPrice(amount, 'buy', language)),
    createFact(t('costs.gracePayment'), mortgage?.graceMonthlyPayment ?? null, formatMonthlyAmount),
    createFact(t('note:fields.mortgagePayment'), mortgage?.monthlyPayment ?? null, formatMonthlyAmount),
  ]);
  if (facts.length === 0) {
    return null;
  }
  const usesSettings = mortgage !== null || (monthlyCost !== null && home.electricityPricePerKwh !== null);
  return (
    <Card title={t('costs.title')}>
      <FactList facts={facts} />
      {usesSettings && (
        <View style={styles.assumptions}>
          <Text variant="caption" color="textSecondary" style={styles.assumptionsText}>
            {t(`costs.assumptions.${home.dealType}`, costSettings)}
          </Text>
          <IconButton
            icon={SlidersHorizontal}
            color="primary"
            label={t('costs.editSettings')}
            onPress={() => setIsEditingSettings(true)}
          />
        </View>
      )}
      {isEditingSettings && <CostSettingsSheet onClose={() => setIsEditingSettings(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  assumptions: {flexDirection: 'row', alignItems: 'center'},
  assumptionsText: {flex: 1},
});
