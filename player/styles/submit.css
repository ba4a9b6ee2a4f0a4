.score-card {
  display: grid;
  gap: 10px;
}

.score-row {
  display: grid;
  grid-template-columns: 1fr 44px 5.25rem 3.125rem;
  align-items: center;
  gap: 6px;
}

.score-row.caption {
  font-weight: 600;
  text-align: center;
}

.score-row.caption > :first-child {
  grid-column: span 2;
  text-align: left;
}

.score-row .row {
  gap: 8px;
  line-height: 1.2;
}

.score-row button {
  min-height: 52px;
  border-radius: 12px;
  background: var(--fill);
  font-weight: 600;
}

.score-row input {
  padding: 0 8px;
  font-size: 1.125rem;
  font-weight: 600;
  text-align: center;
}

.score-row .points {
  font-size: 1.375rem;
  font-weight: 800;
  text-align: right;
}

.score-row .negative {
  color: var(--negative);
}

.score-row [role='alert'] {
  grid-column: 1 / -1;
  color: var(--negative);
  font-size: 0.875rem;
  font-weight: 600;
}

.sum {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 12px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--fill);
}

/* On the narrowest phones, and with large text, each name gets a line of its own. */
@media (max-width: 22em) {
  .score-row {
    grid-template-columns: 1fr 2.5fr 1.25fr;
  }

  .score-row .row {
    grid-column: 1 / -1;
  }

  .score-row.caption > :first-child {
    grid-column: auto;
    visibility: hidden;
    white-space: nowrap;
  }
}
