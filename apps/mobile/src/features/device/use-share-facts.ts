import {useLanguage} from '../../i18n/use-language.ts';
import {usePlatform} from '../../platform/platform-context.ts';
import {omitUnknownFacts, type Fact} from '../../ui/fact-list.tsx';
import {useErrorToast} from '../errors/use-error-toast.ts';

interface FactSection {
  heading: string;
  facts: Fact[];
}

/** Returns a function that opens the share sheet with plain text: a paragraph for each section, a line for each fact. */
export function useShareFacts(): (sections: FactSection[]) => void {
  const {sharing} = usePlatform();
  const separator = useLanguage() === 'zh-TW' ? '：' : ': ';
  const showError = useErrorToast();
  return (sections) => {
    const paragraphs = sections.map(({heading, facts}) =>
      [heading, ...omitUnknownFacts(facts).map(({label, value}) => label + separator + value)].join('\n'),
    );
    sharing.shareText(paragraphs.join('\n\n')).catch(showError);
  };
}
