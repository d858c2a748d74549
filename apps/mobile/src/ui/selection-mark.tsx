import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type {ReactElement} from 'react';
import {Icon} from './icon.tsx';

export function SelectionMark({isSelected}: {isSelected: boolean}): ReactElement {
  return <Icon icon={isSelected ? CircleCheck : Circle} size={22} color={isSelected ? 'primary' : 'controlBorder'} />;
}
