import type {AdSource} from '@viewing-notes/domain/notes/note-form-values';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Badge} from '../../../ui/badge.tsx';
import {spacing} from '../../../ui/tokens.ts';

interface AdSourceProps {
  /** Undefined for a value that did not come from an ad. */
  adSource: AdSource | undefined;
}

export function AdSourceBadge({adSource}: AdSourceProps): ReactElement | null {
  const {t} = useTranslation('noteEditor');
  return adSource === undefined ? null : <Badge tone="primary" label={t(`importedFrom.${adSource}`)} />;
}

/**
 * Puts the badge on the top border of a labelled input, because beside the label it would wrap in a narrow column and
 * misalign the row. With enlarged text it would cover the value, so it then follows the input.
 */
export function AdSourceOverlay({adSource, children}: AdSourceProps & {children: ReactNode}): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <View>
      {children}
      <View style={fontScale > 1 ? styles.trailingBadge : styles.overlaidBadge}>
        <AdSourceBadge adSource={adSource} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlaidBadge: {position: 'absolute', top: spacing.lg, right: spacing.sm, pointerEvents: 'none'},
  trailingBadge: {alignSelf: 'flex-end'},
});
