import type {UploadState} from '@viewing-notes/domain/notes/note-enums';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {Tone} from '../../../ui/tokens.ts';

export const UPLOAD_STATE_STYLES: Record<UploadState, {icon: LucideIcon; tone: Tone}> = {
  pending: {icon: CloudUpload, tone: 'neutral'},
  uploaded: {icon: Check, tone: 'primary'},
  failed: {icon: CircleAlert, tone: 'danger'},
};
