/* Sized from the screen, so a TV of any resolution shows the same board. */
.board {
  display: flex;
  flex-direction: column;
  height: 100vh;
  background: var(--ground);
  color: var(--ink);
  font-size: min(2.5vw, 4.45vh);
  font-weight: 600;
}

.board-body {
  display: flex;
  flex: 1;
  gap: 1.4em;
  min-height: 0;
  padding: 1.1em 1.4em;
}

.board-stage {
  display: flex;
  flex: 6;
  flex-direction: column;
  gap: 0.3em;
}

.board-stage header {
  gap: 0.6em;
}

.board .logo {
  height: 2.1em;
}

.board h1,
.board-list header {
  color: var(--muted);
  font-size: 0.72em;
  font-weight: 600;
}

.board-stage h2 {
  font-size: 1.4em;
  line-height: 1.1;
}

.board .button,
.board .notice {
  font-size: max(1rem, 0.5em);
}

.board .clock {
  flex-direction: column;
  margin: auto 0;
  font-size: 6.4em;
  line-height: 1;
  white-space: nowrap;
}

.board .clock small {
  color: var(--muted);
  font-size: 0.2em;
}

.board .headline {
  margin: auto 0;
  font-size: 2.2em;
}

.board-stage:only-child .headline {
  font-size: 3.6em;
  text-align: center;
}

.board .clock-warning {
  display: flex;
  border-radius: 0.45em;
  font-size: 1.5em;
}

.board-list {
  display: flex;
  flex: 5;
  flex-direction: column;
  padding: 0.4em 0.9em;
  border: 2px solid var(--outline);
  border-radius: 0.9em;
}

.board-list header {
  display: flex;
  align-items: center;
  gap: 4px;
  min-height: 1.8em;
}

.board-list h2 {
  font: inherit;
}

.board-list ol {
  display: grid;
  flex: 1;
  min-height: 0;
}

.board-list li {
  display: flex;
  align-items: center;
  gap: 0.4em;
}

.board-list li + li {
  border-top: 1px solid var(--hairline);
}

.board-list b {
  flex: none;
  font-weight: 800;
}

.board-list .place {
  min-width: 1.7em;
  color: var(--green);
}

.board-list .name {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.board-list .seat-tile {
  font-size: 0.62em;
}

.board-message {
  display: flex;
  align-items: center;
  gap: 0.5em;
  padding: 0.6em 1.25em;
  background: linear-gradient(90deg, var(--hero-0), var(--hero-1));
  font-size: 1.1em;
  line-height: 1.25;
}
