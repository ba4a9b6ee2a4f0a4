import { Logo } from '../components/marks.js';

const Placard = ({ title, text }) => (
  <main className="placard" aria-live="polite">
    <Logo />
    <h1>{title}</h1>
    <p className="muted">{text}</p>
  </main>
);

export const Connecting = ({ stalled }) =>
  stalled ? (
    <Placard title="No connection" text="Check your Wi-Fi or signal. This page keeps trying." />
  ) : (
    <Placard title="Windrose" text="Opening the event…" />
  );

export const Ended = () => (
  <Placard
    title="This link has ended"
    text="The event is no longer being shared here. If you’re still playing, ask the director for the new link."
  />
);
