/* The colour variables come from src/theme/colors.js, by way of build.js. */
* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  background: var(--ground);
  color: var(--ink);
  font:
    1rem/1.375 'Figtree Variable',
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
  text-size-adjust: 100%;
}

h1,
h2 {
  font-size: 1.1875rem;
  font-weight: 800;
  line-height: 1.25;
}

b {
  display: block;
  font-weight: 600;
}

ul,
ol {
  list-style: none;
}

:focus-visible {
  outline: 3px solid var(--green);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}

.page {
  max-width: 36rem;
  margin: auto;
  padding: 16px 16px 40px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 14px;
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.grow {
  flex: 1;
}

.muted,
.caption {
  color: var(--muted);
}

.caption {
  display: block;
  font-size: 0.875rem;
  font-weight: 400;
}

.green {
  color: var(--green);
}

.card {
  display: grid;
  gap: 12px;
  padding: 16px;
  border: 1.5px solid var(--outline);
  border-radius: 25px;
}

.logo {
  flex: none;
  height: 46px;
}

.icon {
  flex: none;
  width: 1.375em;
  height: 1.375em;
  fill: none;
  stroke-width: 1.75;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  color: var(--white);
  font-size: 16px;
}

.seat-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 1.85em;
  height: 2.3em;
  border: 1.5px solid var(--black);
  border-bottom-width: 4px;
  border-radius: 0.45em;
  background: var(--white);
  font-size: 0.9375em;
  font-weight: 800;
}

.stamp {
  padding: 0.2em 0.5em;
  border: 2px dashed var(--outline);
  border-radius: 12px;
  background: var(--fill);
}

.notice {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 12px;
  background: var(--fill);
}

.notice.good {
  background: var(--greenWash);
  color: var(--green);
}

.notice.warning {
  background: var(--warning);
  color: var(--black);
}

.notice.error {
  background: var(--negativeWash);
  color: var(--negative);
}

.sub-header {
  display: grid;
  grid-template-columns: 44px 1fr 44px;
  align-items: center;
  margin: -6px -10px 0;
  text-align: center;
}

.sub-header h1 {
  font-size: 1.125rem;
  font-weight: 600;
}

.sub-header h1::after {
  content: '';
  display: block;
  width: 56px;
  margin: 6px auto 0;
  border-top: 1.5px solid var(--outline);
}

.placard {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 12px;
  max-width: 26rem;
  min-height: 90vh;
  margin: auto;
  padding: 24px;
  text-align: center;
}

.placard h1 {
  font-size: 1.75rem;
}

.placard .logo {
  height: 120px;
  margin-bottom: 12px;
  transform: rotate(-6deg);
}
