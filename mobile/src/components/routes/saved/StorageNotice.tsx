import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectPendingActions } from '../../../store/persistence/syncSlice';
import { writeSavedRoutes } from '../../../store/savedRoutesThunks';
import { Notice } from '../../common/Notice';

const READ_FAILURE_TEXTS = {
  title: 'Couldn’t load your routes',
  message: 'They haven’t been deleted.',
};
const WRITE_FAILURE_TEXTS = {
  title: 'Changes not saved',
  message: 'They last until you close Northstep.',
};

/** Explains the last failed read or write of the saved routes, and repeats it on request. */
export function StorageNotice() {
  const dispatch = useAppDispatch();
  const hasChanges = useAppSelector(state => selectPendingActions(state, 'savedRoutes').length > 0);
  const retry = () => dispatch(writeSavedRoutes(hasChanges ? 'Changes saved' : 'Routes loaded'));
  return (
    <Notice
      icon={TriangleAlert}
      {...(hasChanges ? WRITE_FAILURE_TEXTS : READ_FAILURE_TEXTS)}
      action={{ label: 'Retry', onPress: retry }}
    />
  );
}
