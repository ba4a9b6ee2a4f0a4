.home {
  display: grid;
  align-items: start;
  gap: 18px 40px;
}

.home h1 {
  font-size: 1.375rem;
  line-height: 1.15;
}

.hero {
  padding: 20px;
  border-radius: 20px 90px 20px 20px;
  color: var(--white);
  background:
    radial-gradient(
      130% 100% at 75% 150%,
      transparent 70%,
      #ffffff12 70.3% 80%,
      transparent 80.3% 104%,
      #ffffff12 104.3% 114%,
      transparent 114.3% 130%,
      #ffffff12 130.3% 139%,
      transparent 139.3%
    ),
    linear-gradient(135deg, var(--hero-0), var(--hero-1) 70%, var(--hero-2));
}

.hero h2 {
  font-size: 0.875rem;
  font-weight: 600;
  letter-spacing: 0.3px;
  text-transform: uppercase;
}

.headline {
  margin: 8px 24px 0 0;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
}

.clock {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
  font-size: min(3.75rem, 24vw);
  font-weight: 800;
  line-height: 1.15;
}

.clock small {
  font-size: 1rem;
  font-weight: 600;
}

.clock-warning {
  display: inline-flex;
  align-items: center;
  gap: 0.4em;
  margin-top: 6px;
  padding: 0.4em 0.8em;
  border-radius: 0.7em;
  background: var(--warning);
  color: var(--black);
  font-weight: 800;
}

.message {
  padding: 12px;
  border-radius: 16px;
  background: var(--fill);
  font-weight: 600;
}

.checked-in {
  display: flex;
  align-items: center;
  gap: 2px;
  color: var(--green);
  font-size: 0.875rem;
  font-weight: 600;
}

.my-seat {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  font-size: 1.75rem;
  font-weight: 800;
}

.seats {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(8.5rem, 40%), 1fr));
  gap: 10px;
  margin: 2px 0;
  line-height: 1.2;
}

.seats li {
  display: flex;
  align-items: center;
  gap: 8px;
}

.rank {
  display: inline-grid;
  flex: none;
  place-items: center;
  min-width: 2.375rem;
  height: 2.375rem;
  padding: 0 4px;
  border-radius: 2rem;
  font-weight: 800;
  white-space: nowrap;
}

.rank:is([data-rank='1'], [data-rank='2'], [data-rank='3']) {
  color: var(--black);
}

.rank[data-rank='1'] {
  background: var(--medals-0);
}

.rank[data-rank='2'] {
  background: var(--medals-1);
}

.rank[data-rank='3'] {
  background: var(--medals-2);
}

.total {
  flex: none;
  font-size: 1.375rem;
  font-weight: 800;
}

.my-scores {
  display: grid;
  gap: 10px;
  padding: 12px;
  border-radius: 16px;
  background: var(--greenWash);
}

.my-scores dl {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(4.5rem, 1fr));
  gap: 6px;
  font-weight: 600;
  text-align: center;
}

.my-scores dl div {
  padding: 6px 0;
  border-radius: 10px;
  background: var(--ground);
}

.standings {
  width: 100%;
  border-collapse: collapse;
}

.standings tr {
  border-bottom: 1px solid var(--hairline);
}

.standings tr > * {
  padding: 7px 0 7px 12px;
  text-align: right;
  white-space: nowrap;
}

.standings th {
  font-weight: 600;
}

.standings tr > :first-child {
  padding-left: 0;
  text-align: center;
}

.standings tr > :nth-child(2) {
  width: 100%;
  text-align: left;
  white-space: normal;
}

.standings thead,
.standings .cell {
  color: var(--muted);
  font-size: 0.875rem;
}

.standings [aria-current='true'] th {
  color: var(--green);
  font-weight: 800;
}

@media (max-width: 22em) {
  .standings .cell {
    display: none;
  }
}

@media (min-width: 48em) {
  .home {
    grid-template-columns: 1fr 1fr;
    max-width: 68rem;
    padding: 28px;
  }

  .home > header {
    grid-column: 1 / -1;
  }
}
