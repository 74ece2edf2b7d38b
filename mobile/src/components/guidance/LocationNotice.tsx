import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useServices } from '../../hooks/useServices';
import { selectLocationStatus } from '../../store/guidance/locationSlice';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../common/Notice';
import { LOCATION_PROBLEMS } from './locationProblems';

/** Renders nothing while precise location is available. `message` replaces the advice for browsing. */
export function LocationNotice({ message }: { message?: string }) {
  const { system } = useServices();
  const status = useAppSelector(selectLocationStatus);
  const problem = LOCATION_PROBLEMS[status];

  function openSettings() {
    void (status === 'disabled' ? system.openLocationSettings() : system.openAppSettings());
  }

  if (!problem) {
    return null;
  }
  return (
    <Notice
      icon={MapPinOff}
      title={problem.title}
      message={message ?? problem.message}
      action={{ label: 'Open Settings', onPress: openSettings }}
    />
  );
}
