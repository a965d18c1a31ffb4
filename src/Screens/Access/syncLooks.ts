import type {IconName} from '../../Components';
import type {Tone} from '../../constant';
import type {SyncStanding} from '../../redux/syncSlice';

export const SYNC_LOOKS: Record<SyncStanding, {icon: IconName; tone: Tone}> = {
  off: {icon: 'cloud-off-outline', tone: 'neutral'},
  revoked: {icon: 'cloud-cancel-outline', tone: 'danger'},
  expired: {icon: 'cloud-lock-outline', tone: 'danger'},
  refused: {icon: 'cloud-alert-outline', tone: 'danger'},
  offline: {icon: 'cloud-off-outline', tone: 'warning'},
  failing: {icon: 'cloud-alert-outline', tone: 'warning'},
  waiting: {icon: 'cloud-upload-outline', tone: 'primary'},
  checking: {icon: 'cloud-sync-outline', tone: 'primary'},
  synced: {icon: 'cloud-check-outline', tone: 'success'},
};
