import { useEffect } from 'react';
import { useServices } from './useServices';

/** Announces each new `message`. A screen reader does not read text that appears away from its focus. */
export function useAnnouncement(message: string | undefined): void {
  const { accessibility } = useServices();
  useEffect(() => {
    if (message !== undefined) {
      accessibility.announce(message);
    }
  }, [accessibility, message]);
}
