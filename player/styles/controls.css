a,
button,
input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-decoration: none;
}

a,
button {
  cursor: pointer;
  touch-action: manipulation;
}

:is(a, button):hover {
  opacity: 0.92;
}

:is(a, button):active,
button:disabled {
  opacity: 0.6;
}

.button {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 54px;
  padding: 8px 16px;
  border-radius: 12px;
  font-weight: 600;
  text-align: center;
}

.button.solid {
  background: var(--ink);
  color: var(--ground);
}

.button.outline {
  border: 1.5px solid var(--outline);
}

.button.plain {
  min-height: 44px;
  padding: 4px;
  color: var(--green);
}

.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  font-size: 18px;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 12px;
  border: 1.5px solid var(--fieldLine);
  border-radius: 12px;
  appearance: none;
}

input::placeholder {
  color: var(--muted);
  opacity: 1;
}

input:focus-visible {
  border-color: var(--green);
  outline-width: 2px;
  outline-offset: -2px;
}

input[aria-invalid='true'] {
  border-color: var(--negative);
  box-shadow: inset 0 0 0 1px var(--negative);
}

.search {
  position: relative;
  display: flex;
  align-items: center;
}

.search .icon {
  position: absolute;
  left: 12px;
  color: var(--muted);
}

.search input {
  padding-left: calc(1.375em + 22px);
}

.names {
  padding: 0 14px;
  border-radius: 16px;
  background: var(--fill);
}

.names li + li {
  border-top: 1px solid var(--hairline);
}

.names button {
  display: flex;
  align-items: center;
  gap: 12px;
  width: 100%;
  min-height: 56px;
  padding: 8px 0;
  text-align: left;
}

.code-field {
  display: grid;
  grid-template-columns: 1fr min(8.5rem, 55%);
  align-items: center;
  gap: 12px;
}

.code-field label {
  font-weight: 600;
}

.code-field input {
  padding: 0 0 0 0.25em;
  font-size: 1.5rem;
  font-weight: 800;
  letter-spacing: 0.25em;
  text-align: center;
}
