import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';
import { MenuItem } from '../../common/MenuItem';
import type { RouteAction, ShareAction } from './useRouteActions';

const FORMATS = [
  { action: 'share_pdf', icon: FileText, label: 'PDF', description: 'One page to print or send' },
  { action: 'share_image', icon: ImageIcon, label: 'Image', description: 'The page as a picture' },
  { action: 'share_gpx', icon: Route, label: 'GPX', description: 'For watches and map apps' },
] as const;

interface ShareDialogProps {
  busyActions: RouteAction[];
  onShare: (action: ShareAction) => Promise<void>;
  onClose: () => void;
}

/** Stays open under the share sheet, which iOS cannot present while a modal is being dismissed. */
export function ShareDialog({ busyActions, onShare, onClose }: ShareDialogProps) {
  return (
    <Dialog title="Share route" onClose={onClose}>
      <View>
        {FORMATS.map(({ action, ...itemProps }) => (
          <MenuItem
            key={action}
            {...itemProps}
            isBusy={busyActions.includes(action)}
            onPress={() => void onShare(action).then(onClose)}
          />
        ))}
      </View>
      <Button label="Cancel" variant="neutral" onPress={onClose} />
    </Dialog>
  );
}
