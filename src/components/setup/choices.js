// Labels and hints for the single-choice event settings, keyed by field name.

export const SETTING_CHOICES = {
  kind: {
    label: 'Format',
    options: [
      { value: 'tournament', label: 'Tournament', hint: 'One event, with its own winners.' },
      { value: 'session', label: 'League session', hint: 'Counts toward a season’s standings.' },
    ],
  },
  rotation: {
    label: 'Rotation',
    options: [
      {
        value: 'variety',
        label: 'Variety',
        hint: 'Everyone meets as many different players as possible.',
      },
      { value: 'fixed', label: 'Fixed', hint: 'Each seat moves the same way after every round.' },
    ],
  },
  oddMode: {
    label: 'When players don’t divide by four',
    options: [
      {
        value: 'threeHanded',
        label: '3-handed tables',
        hint: 'Everyone plays, and up to three tables have three.',
      },
      {
        value: 'sitOut',
        label: 'Sit-outs',
        hint: 'Every table has four, and players take turns sitting out.',
      },
    ],
  },
  scoreMode: {
    label: 'Scoring',
    options: [
      {
        value: 'totals',
        label: 'Totals',
        hint: 'Type one figure for each player from the score card.',
      },
      {
        value: 'hands',
        label: 'Hand by hand',
        hint: 'Enter each hand, and Windrose works out the points.',
      },
    ],
  },
  missedCredit: {
    label: 'Credit for a missed round',
    options: [
      { value: 'zero', label: 'Zero', hint: 'A missed round or a sit-out adds nothing.' },
      {
        value: 'average',
        label: 'Round average',
        hint: 'A missed round or a sit-out earns that round’s average score.',
      },
    ],
  },
  tiebreak: {
    label: 'Tiebreak',
    options: [
      { value: 'shared', label: 'Shared places', hint: 'Equal totals share the place.' },
      {
        value: 'mjHeadToHead',
        label: 'Most mah-jonggs',
        hint: 'Most mah-jonggs, then head-to-head points.',
      },
    ],
  },
  seatLabels: {
    label: 'Seat names',
    options: [
      {
        value: 'letters',
        label: 'A, B, C, D',
        hint: 'Seats show as letters on screen and on paper.',
      },
      { value: 'winds', label: 'Winds', hint: 'Seats show as East, South, West and North.' },
    ],
  },
  rankBy: {
    label: 'Rank the season by',
    options: [
      { value: 'average', label: 'Average', hint: 'A missed session costs nothing.' },
      { value: 'total', label: 'Total', hint: 'Every session played adds to the total.' },
    ],
  },
};
