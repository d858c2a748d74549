import type {NoteFormValues} from '@viewing-notes/domain/notes/note-form-values';
import type {FieldErrors} from '@viewing-notes/domain/validation/field-errors';
import {useEffect, useEffectEvent, useRef, type ComponentRef, type ReactElement, type ReactNode} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View, type ScrollView} from 'react-native';
import {ScrollScreen} from '../../ui/scroll-screen.tsx';
import {spacing} from '../../ui/tokens.ts';
import {SECTION_FIELD_PATHS, SECTION_NAMES, type SectionName} from './form/field-paths.ts';
import {setFieldErrors} from './form/use-note-form.ts';
import {AddressSection} from './sections/address-section.tsx';
import {AgentSection} from './sections/agent-section.tsx';
import {BasicsSection} from './sections/basics-section.tsx';
import {ChecklistSection} from './sections/checklist-section.tsx';
import {CostsSection} from './sections/costs-section.tsx';
import {HomeDetailsSection} from './sections/home-details-section.tsx';
import {NotesSection} from './sections/notes-section.tsx';
import {PrivateDetailsSection} from './sections/private-details-section.tsx';
import {ScoresSection} from './sections/scores-section.tsx';
import {VisibilitySection} from './sections/visibility-section.tsx';

interface EditorSectionsProps {
  noteId: string;
  /** Why the last save failed. Each new object displays its errors and scrolls to the first one. */
  saveErrors: FieldErrors;
  notices: ReactNode;
  photosSection: ReactNode;
}

export function EditorSections({noteId, saveErrors, notices, photosSection}: EditorSectionsProps): ReactElement {
  const {t} = useTranslation('noteEditor');
  const form = useFormContext<NoteFormValues>();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentView = useRef<ComponentRef<typeof View>>(null);
  const invalidSectionView = useRef<ComponentRef<typeof View>>(null);
  const invalidSectionName = SECTION_NAMES.find((name) => SECTION_FIELD_PATHS[name].some((path) => path in saveErrors));

  const showErrors = useEffectEvent((fieldErrors: FieldErrors) => setFieldErrors(form, fieldErrors));
  const scrollToInvalidSection = useEffectEvent(() => {
    if (invalidSectionView.current !== null && contentView.current !== null) {
      invalidSectionView.current.measureLayout(contentView.current, (_x, y) => scrollView.current?.scrollTo({y}));
      AccessibilityInfo.announceForAccessibility(t('errors.notSaved'));
    }
  });
  useEffect(() => {
    showErrors(saveErrors);
    // The errors expand their sections, and a scroll offset is limited by the content's height.
    const frameId = requestAnimationFrame(() => scrollToInvalidSection());
    return () => cancelAnimationFrame(frameId);
  }, [saveErrors]);

  const sections: Record<SectionName, ReactNode> = {
    photos: photosSection,
    basics: <BasicsSection />,
    scores: <ScoresSection />,
    notes: <NotesSection />,
    address: <AddressSection />,
    checklist: <ChecklistSection />,
    agent: <AgentSection />,
    costs: <CostsSection />,
    homeDetails: <HomeDetailsSection />,
    privateDetails: <PrivateDetailsSection />,
  };
  return (
    <ScrollScreen ref={scrollView}>
      <View ref={contentView} collapsable={false} style={styles.content}>
        {notices}
        {SECTION_NAMES.map((name) => (
          <View key={name} ref={name === invalidSectionName ? invalidSectionView : null} collapsable={false}>
            {sections[name]}
          </View>
        ))}
        <VisibilitySection noteId={noteId} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md},
});
