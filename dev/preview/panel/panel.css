body {
  background: var(--brandTint);
  color: var(--text);
  font:
    15px/20px Roboto-Regular,
    sans-serif;
}

main {
  --bezel: 10px;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 16px 48px;
  box-sizing: border-box;
  min-height: 100%;
  padding: 16px 24px;
}

.phone {
  position: sticky;
  top: max(16px, 50vh - 422px * var(--scale) - var(--bezel));
  align-self: flex-start;
  width: calc(390px * var(--scale));
  height: calc(844px * var(--scale));
  overflow: clip;
  border: var(--bezel) solid var(--onBrand);
  border-radius: 26px;
  outline: 1px solid var(--inputBorder);
  background: var(--background);
}

.phone iframe {
  display: block;
  border: 0;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.panel {
  flex: 1 1 360px;
  max-width: 864px;
}

.sections {
  columns: 400px;
  column-gap: 16px;
}

header {
  max-width: 640px;
  margin-bottom: 24px;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  margin-bottom: 8px;
  font:
    30px/36px Roboto-Bold,
    sans-serif;
}

h2 {
  font:
    18px/24px Roboto-Bold,
    sans-serif;
}

p,
.field > span {
  color: var(--secondaryText);
  overflow-wrap: anywhere;
}

a {
  color: var(--link);
  white-space: nowrap;
}

section {
  display: grid;
  gap: 8px;
  margin-bottom: 16px;
  padding: 16px;
  border: 1px solid var(--brand);
  border-radius: 10px;
  background: var(--background);
  break-inside: avoid;
}

[role='status']:empty {
  position: absolute;
}

.done {
  color: var(--success);
}

.failed {
  color: var(--danger);
}

.notice {
  padding: 8px;
  border-radius: 6px;
  background: var(--warningTint);
  color: var(--warning);
}

.field {
  display: grid;
  grid-template-columns: 100px 1fr;
  align-items: center;
  min-height: 44px;
}

.choices,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.actions {
  gap: 8px;
  margin-top: 8px;
}

.choices label,
button {
  position: relative;
  display: grid;
  flex: 1 0 0;
  place-items: center;
  box-sizing: border-box;
  min-height: 44px;
  padding: 0 4px;
  border: 1px solid var(--separator);
  border-radius: 6px;
  white-space: nowrap;
}

.choices:has(> :nth-child(5)) label {
  flex-basis: 30%;
}

.choices input {
  position: absolute;
  inset: -1px;
  width: auto;
  height: auto;
  margin: 0;
  border-radius: inherit;
  appearance: none;
}

.choices label:hover,
button:hover {
  background: var(--brandTint);
}

.choices label:has(:checked) {
  border-color: var(--link);
  background: var(--link);
  color: var(--onFill);
}

button {
  border-color: var(--link);
  background: none;
  color: var(--link);
  font:
    15px/20px Roboto-Bold,
    sans-serif;
}

button.primary {
  border-color: var(--brand);
  background: var(--brand);
  color: var(--onBrand);
}

button:active,
button:disabled {
  opacity: 0.6;
}

button,
input {
  accent-color: var(--link);
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

@media (width < 880px) {
  .phone {
    position: static;
  }
}
