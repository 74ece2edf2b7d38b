import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch } from '../../../store/hooks';
import { routeNameSchema, type SavedRoute } from '../../../store/savedRoutesSlice';
import { deleteSavedRoute, renameSavedRoute } from '../../../store/savedRoutesThunks';
import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';
import { DialogActions } from '../../common/DialogActions';
import { MenuItem } from '../../common/MenuItem';
import { NameField } from './NameField';

export type Prompt = 'menu' | 'rename' | 'discard' | 'delete';

const PROMPT_TITLES = {
  rename: 'Rename route',
  discard: 'Discard the new name?',
  delete: 'Delete this route?',
};

interface SavedRouteDialogProps {
  savedRoute: SavedRoute;
  initialPrompt: Prompt;
  onClose: () => void;
}

/** Every branch returns a Dialog, so React keeps one modal mounted while the prompt changes. */
export function SavedRouteDialog({ savedRoute, initialPrompt, onClose }: SavedRouteDialogProps) {
  const dispatch = useAppDispatch();
  const { accessibility } = useServices();
  const [prompt, setPrompt] = useState(initialPrompt);
  const [draftName, setDraftName] = useState(savedRoute.name);
  const nameResult = routeNameSchema.safeParse(draftName);
  const hasNewName = nameResult.data !== savedRoute.name && draftName.trim() !== '';

  function showPrompt(nextPrompt: keyof typeof PROMPT_TITLES) {
    setPrompt(nextPrompt);
    accessibility.announce(PROMPT_TITLES[nextPrompt]);
  }

  function submitName() {
    if (!nameResult.success) {
      return;
    }
    if (hasNewName) {
      void dispatch(renameSavedRoute(savedRoute.id, nameResult.data));
    }
    onClose();
  }

  function confirmDelete() {
    void dispatch(deleteSavedRoute(savedRoute));
    onClose();
  }

  switch (prompt) {
    case 'menu':
      return (
        <Dialog title={savedRoute.name} onClose={onClose}>
          <View>
            <MenuItem icon={Pencil} label="Rename" onPress={() => showPrompt('rename')} />
            <MenuItem
              icon={Trash}
              label="Delete"
              isDestructive
              onPress={() => showPrompt('delete')}
            />
          </View>
          <Button label="Cancel" variant="neutral" onPress={onClose} />
        </Dialog>
      );
    case 'rename':
      return (
        <Dialog
          title={PROMPT_TITLES.rename}
          onClose={hasNewName ? () => showPrompt('discard') : onClose}
        >
          <NameField
            value={draftName}
            errorMessage={nameResult.error?.issues[0]?.message}
            onChange={setDraftName}
            onSubmit={submitName}
          />
          <DialogActions
            confirmLabel="Save"
            isConfirmDisabled={!nameResult.success}
            onConfirm={submitName}
            onCancel={onClose}
          />
        </Dialog>
      );
    case 'discard':
      return (
        <Dialog title={PROMPT_TITLES.discard} onClose={() => showPrompt('rename')}>
          <DialogActions
            confirmLabel="Discard"
            cancelLabel="Keep Editing"
            isDestructive
            onConfirm={onClose}
            onCancel={() => showPrompt('rename')}
          />
        </Dialog>
      );
    case 'delete':
      return (
        <Dialog
          title={PROMPT_TITLES.delete}
          message={`“${savedRoute.name}” will be removed from this phone. This can’t be undone.`}
          onClose={onClose}
        >
          <DialogActions
            confirmLabel="Delete"
            isDestructive
            onConfirm={confirmDelete}
            onCancel={onClose}
          />
        </Dialog>
      );
  }
}
