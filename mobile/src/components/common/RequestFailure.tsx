import type { SerializedError } from '@reduxjs/toolkit';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import ServerCrash from 'lucide-react-native/icons/server-crash';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { GeoFailureReason } from '../../services/GeoApi';
import type { GeoFailure } from '../../store/geoQueries';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';

const REFUSAL = {
  icon: ServerCrash,
  title: 'That didn’t work',
  message: 'The server couldn’t answer this request.',
};

const FAILURE_CONTENTS: Record<GeoFailureReason, EmptyStateProps> = {
  no_connection: {
    icon: WifiOff,
    title: 'No connection',
    message: 'Your saved routes still work offline.',
  },
  unavailable: {
    icon: ServerCrash,
    title: 'Service unavailable',
    message: 'The server is having trouble. Try again in a moment.',
  },
  rate_limited: {
    icon: ServerCrash,
    title: 'Too many requests',
    message: 'Wait a minute, then try again.',
  },
  route_too_long: {
    icon: RouteOff,
    title: 'Too far for this mode',
    message: 'Choose a closer place or another travel mode.',
  },
  invalid_parameter: REFUSAL,
  not_found: REFUSAL,
};

interface RequestFailureProps {
  error: GeoFailure | SerializedError;
  onRetry: () => void;
  isCompact?: boolean;
}

export function RequestFailure({ error, onRetry, isCompact }: RequestFailureProps) {
  const content = 'reason' in error ? FAILURE_CONTENTS[error.reason] : REFUSAL;
  useAnnouncement(content.title);
  return (
    <EmptyState {...content} isCompact={isCompact}>
      <Button label="Retry" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}
