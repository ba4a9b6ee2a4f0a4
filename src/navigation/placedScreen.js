// Wraps each screen with what its place in the app gives it: banners, and its event if it has one.
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { ClockBanner, HeaderClock } from '../components/clock/HeaderClock';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen, ScreenPlace } from '../components/common/Screen';
import { Skeleton } from '../components/common/Skeleton';
import { SECTIONS } from '../components/event/sections';
import { DeviceBanners } from '../components/files/DeviceBanners';
import { ApprovalsBadge } from '../components/live/ApprovalsBadge';
import { clockRound } from '../domain/clock/clock.js';
import { useEventNavigation } from '../hooks/useEventNavigation';
import { useEvents } from '../hooks/useEvents';

const KEPT_DEPTH = 2;

const banners = <DeviceBanners />;

const EventUnavailable = ({ title, error }) => {
  const go = useEventNavigation();
  return (
    <Screen title={title}>
      {error ? (
        <EmptyState title="Can’t open this event" text={error.message}>
          <Button label="Go to your events" onPress={go.home} />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
};

// A covered screen keeps the event as it last saw it, so a score redraws only what is in view.
function useEventWhileFocused(eventId) {
  const { events, error } = useEvents([eventId]);
  const focused = useIsFocused();
  const [seen, setSeen] = useState(null);
  const latest = events?.[0] ?? null;
  if (focused && seen !== latest) setSeen(latest);
  return { event: focused ? latest : seen, error };
}

function getEventScreenContext(name, event) {
  const onRail = name in SECTIONS;
  if (!event) return { onRail, banners };
  // The overview has the event's name as its title, and a clock of its own.
  const round = name !== 'Overview' && clockRound(event);
  return {
    onRail,
    caption: name === 'Overview' ? null : event.name,
    clock: round ? <HeaderClock event={event} round={round} /> : null,
    status: name === 'Approvals' ? null : <ApprovalsBadge />,
    banners: (
      <>
        {banners}
        <ClockBanner event={event} />
      </>
    ),
  };
}

function eventScreen({ name, title, component }) {
  const Content = memo(component);
  return function EventScreen({ route, navigation }) {
    const { eventId } = route.params;
    const { event, error } = useEventWhileFocused(eventId);
    const buried = useNavigationState(
      ({ index, routes }) => index - routes.findIndex(({ key }) => key === route.key) > KEPT_DEPTH,
    );
    const screenContext = useMemo(() => getEventScreenContext(name, event), [event]);

    if (buried) return null;
    return (
      <ScreenPlace value={screenContext}>
        {event ? (
          <Content key={eventId} event={event} route={route} navigation={navigation} />
        ) : (
          <EventUnavailable title={title} error={error} />
        )}
      </ScreenPlace>
    );
  };
}

export function placedScreen(entry) {
  if (entry.path.includes(':eventId')) return eventScreen(entry);
  const screenContext = {
    isTab: Boolean(entry.tab),
    onRail: Boolean(entry.tab),
    banners,
    status: <ApprovalsBadge />,
  };
  return function PlacedScreen(props) {
    return (
      <ScreenPlace value={screenContext}>
        <entry.component {...props} />
      </ScreenPlace>
    );
  };
}
