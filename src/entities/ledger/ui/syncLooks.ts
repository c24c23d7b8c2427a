import type {LucideIcon} from 'lucide-react-native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {Tone} from '@/shared/theme/tones';
import type {SyncState} from '../model/useSyncState';

export const syncLooks: Record<SyncState, {tone: Tone; icon: LucideIcon}> = {
  sent: {tone: 'success', icon: CloudCheck},
  sending: {tone: 'info', icon: CloudUpload},
  offline: {tone: 'neutral', icon: CloudOff},
  attention: {tone: 'warning', icon: TriangleAlert},
  blocked: {tone: 'danger', icon: Lock},
};
