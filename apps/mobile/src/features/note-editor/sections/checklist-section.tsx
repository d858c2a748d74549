import {joinFacts} from '@viewing-notes/domain/format/format-home';
import {
  CHECKLIST_GROUPS,
  CHECKLISTS,
  ESSENTIAL_CHECKLIST_KEYS,
  listChecklistKeys,
} from '@viewing-notes/domain/notes/checklists';
import type {ChecklistAnswer, ChecklistKey} from '@viewing-notes/domain/notes/note-enums';
import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import difference from 'lodash/difference.js';
import omit from 'lodash/omit.js';
import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../ui/button.tsx';
import {Text} from '../../../ui/text.tsx';
import {ChecklistItem} from '../fields/checklist-item.tsx';
import {useFormSelector, useNoteField} from '../form/use-note-field.ts';
import {CollapsibleSection} from './collapsible-section.tsx';

export function ChecklistSection(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'checklist']);

  function formatSummary({dealType, privateDetails}: NoteFormValues): string {
    const answers = listChecklistKeys(dealType).map((key) => privateDetails.checklistAnswers[key]);
    const answerCount = answers.filter((answer) => answer !== undefined).length;
    const problemCount = answers.filter((answer) => answer === 'problem').length;
    return joinFacts([
      answerCount > 0 && `${answerCount}/${answers.length}`,
      problemCount > 0 && t('checklist.problemCount', {problemCount}),
    ]);
  }

  return (
    <CollapsibleSection name="checklist" title={t('checklist:title')} formatSummary={formatSummary} isOwnerOnly>
      <ChecklistItems />
    </CollapsibleSection>
  );
}

/** The additional items follow the essential ones, so that showing them moves nothing on the screen. */
function ChecklistItems(): ReactElement {
  const {t} = useTranslation(['noteEditor', 'checklist']);
  const dealType = useFormSelector((values) => values.dealType);
  const {value: answers, setValue: setAnswers} = useNoteField('privateDetails.checklistAnswers');
  const allKeys = listChecklistKeys(dealType);
  const essentialKeys = ESSENTIAL_CHECKLIST_KEYS[dealType];
  const [isShowingAll, setIsShowingAll] = useState(() =>
    difference(allKeys, essentialKeys).some((key) => key in answers),
  );

  function toggleAnswer(key: ChecklistKey, answer: ChecklistAnswer): void {
    setAnswers(answers[key] === answer ? omit(answers, key) : {...answers, [key]: answer});
  }

  function renderItem(key: ChecklistKey): ReactElement {
    return <ChecklistItem key={key} dealType={dealType} itemKey={key} answer={answers[key]} onPress={toggleAnswer} />;
  }

  return (
    <>
      {essentialKeys.map(renderItem)}
      {isShowingAll ? (
        CHECKLIST_GROUPS.map((group) => (
          <Fragment key={group}>
            <Text variant="heading" color="primary" role="heading">
              {t(`checklist:groups.${group}`)}
            </Text>
            {difference<ChecklistKey>(CHECKLISTS[dealType][group], essentialKeys).map(renderItem)}
          </Fragment>
        ))
      ) : (
        <Button
          variant="secondary"
          label={t('checklist.showAll', {itemCount: allKeys.length})}
          onPress={() => setIsShowingAll(true)}
        />
      )}
    </>
  );
}
