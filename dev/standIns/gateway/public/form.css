@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Pretendard-Regular.subset.woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Pretendard-Bold.subset.woff2');
}

:root {
  color-scheme: light dark;
  --primary: #5403f5;
  --on-primary: #ffffff;
  --tint: #efe8fe;
  --background: #f6f6f8;
  --card: #ffffff;
  --border: #e5e5ea;
  --text: #12101c;
  --secondary-text: #5f5f6b;
  --success: #047857;
  --warning: #92400e;
  --error: #b91c1c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary: #a78bfa;
    --on-primary: #160b33;
    --tint: #2b2a4d;
    --background: #0e1621;
    --card: #1a2332;
    --border: #2a3441;
    --text: #ffffff;
    --secondary-text: #a8b4c0;
    --success: #34d399;
    --warning: #f59e0b;
    --error: #f87171;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.4 Pretendard,
    system-ui,
    sans-serif;
  word-break: keep-all;
}

main {
  max-width: 480px;
  margin: 0 auto;
  padding: 16px 16px 0;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

h1 {
  font-size: 1.125rem;
}

button,
input {
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 1px;
}

.badge {
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--tint);
  color: var(--primary);
  font-size: 0.75rem;
  font-weight: 700;
}

fieldset {
  min-width: 0;
  margin: 4px 0 12px;
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 8px;
}

legend,
label,
.note,
.test-card span {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
}

.test-card {
  --status-color: var(--warning);
  display: grid;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  text-align: start;
}

.test-card.approve {
  --status-color: var(--success);
}

.test-card.decline {
  --status-color: var(--error);
}

.test-card strong {
  color: var(--status-color);
}

.test-card[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--tint);
}

.panel {
  gap: 12px;
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
}

.field.number,
.field.birthDate {
  grid-column: 1 / -1;
}

label {
  display: block;
  margin-bottom: 4px;
  font-weight: 700;
}

input {
  width: 100%;
  min-height: 48px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--background);
  font-size: 1rem;
  font-variant-numeric: tabular-nums;
  scroll-margin-bottom: 112px;
}

input::placeholder {
  color: var(--secondary-text);
}

input[aria-invalid='true'] {
  border-color: var(--error);
}

.error:not(:empty) {
  margin: 4px 0;
  color: var(--error);
  font-size: 0.8125rem;
}

.note {
  margin-top: 12px;
  text-align: center;
}

footer {
  position: sticky;
  bottom: 0;
  padding: 12px 0 16px;
  background: var(--background);
}

[type='submit'] {
  width: 100%;
  min-height: 52px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: 1rem;
  font-weight: 700;
}
