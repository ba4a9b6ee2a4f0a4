import { applyKey, isNegativeInput } from '../../src/domain/scoring/draft.js';
import { BLANK } from '../../src/domain/text.js';
import { SeatTile } from './marks.js';

// Enter would otherwise send a half-typed card.
function nextOnEnter(press) {
  if (press.key !== 'Enter') return;
  press.preventDefault();
  const fields = [...press.target.form.querySelectorAll('input')];
  fields[fields.indexOf(press.target) + 1].focus();
}

const Figure = ({ onType, ...props }) => (
  <input
    inputMode="numeric"
    autoComplete="off"
    enterKeyHint="next"
    onKeyDown={nextOnEnter}
    onInput={({ target }) => onType(target.value)}
    {...props}
  />
);

/** One seat of the card. The sign has a key of its own, since an iPhone's number pad has no minus. */
export const ScoreRow = ({ live, seat, player, typed, problem, onChange }) => {
  function changeSign({ currentTarget }) {
    onChange({ ...typed, points: applyKey(typed.points.trim(), 'sign', 'points') });
    currentTarget.nextElementSibling.focus();
  }
  return (
    <div className="score-row">
      <div className="row">
        <SeatTile live={live} seat={seat} />
        <b>{player.name}</b>
      </div>
      <button type="button" aria-label={`Plus or minus for ${player.name}`} onClick={changeSign}>
        +/−
      </button>
      <Figure
        aria-label={`Points for ${player.name}`}
        aria-invalid={Boolean(problem)}
        className={isNegativeInput(typed.points) ? 'points negative' : 'points'}
        placeholder={BLANK}
        maxLength={7}
        value={typed.points}
        onType={(points) => onChange({ ...typed, points })}
      />
      <Figure
        aria-label={`Mah-jonggs for ${player.name}`}
        placeholder="0"
        maxLength={2}
        value={typed.mahjonggs}
        onType={(mahjonggs) => onChange({ ...typed, mahjonggs })}
      />
      {problem && <p role="alert">{problem}</p>}
    </div>
  );
};
