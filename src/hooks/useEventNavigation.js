import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Moves between one event's screens: `go.to('Rounds', { round: 2 })`. */
export function useEventNavigation(eventId) {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      to: (screen, params) => navigation.navigate(screen, { eventId, ...params }),
      instead: (screen, params) => navigation.replace(screen, { eventId, ...params }),
      backTo: (screen, params) => navigation.popTo(screen, { eventId, ...params }),
      back: () => navigation.goBack(),
      home: () => navigation.popTo('Home', { screen: 'Events' }),
    }),
    [navigation, eventId],
  );
}
