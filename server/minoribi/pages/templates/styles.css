:root {
  color-scheme: light dark;
  --background: #f4f5ef;
  --card: #ffffff;
  --raised: #eceee5;
  --border: rgb(16 20 14 / 9%);
  --text: #10140e;
  --muted: #5d6557;
  --accent: #c4ee6b;
  --on-accent: #10140e;
  --accent-text: #3b6a0c;
  --danger: #c4301c;
  --on-danger: #ffffff;
  --glow: rgb(196 238 107 / 55%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b0d0a;
    --card: #161913;
    --raised: #21251d;
    --border: rgb(255 255 255 / 8%);
    --text: #f3f5ee;
    --muted: #9aa392;
    --accent-text: #c4ee6b;
    --danger: #ff7a68;
    --on-danger: #10140e;
    --glow: rgb(196 238 107 / 16%);
  }
}

* {
  box-sizing: border-box;
}

body {
  max-width: 672px;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: radial-gradient(420px 340px at 100% 0, var(--glow), transparent) no-repeat
    var(--background);
  color: var(--text);
  font:
    0.9375rem / 1.75 system-ui,
    'Hiragino Sans',
    'Noto Sans JP',
    'Noto Sans CJK JP',
    sans-serif;
  line-break: strict;
  overflow-wrap: anywhere;
  text-wrap: pretty;
}

header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-bottom: 28px;
  padding-left: 4px;
  font-size: 1.3125rem;
  font-weight: 700;
}

header a {
  padding: 10px 18px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
  color: var(--text);
  font-size: 0.8125rem;
  text-decoration: none;
}

h1 {
  margin: 0 4px 8px;
  font-size: 1.625rem;
  line-height: 1.35;
  word-break: auto-phrase;
}

h2 {
  margin: 28px 0 6px;
  font-size: 1.0625rem;
  line-height: 1.5;
}

p,
ul,
ol,
dl {
  margin: 0 0 12px;
}

ul,
ol {
  padding-left: 1.4em;
}

dt {
  font-weight: 700;
}

dd {
  margin: 0 0 10px;
}

a {
  color: var(--accent-text);
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.lead {
  margin: 0 4px 20px;
  color: var(--muted);
}

.card {
  margin-bottom: 12px;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
}

.card > :first-child {
  margin-top: 0;
}

.card > :last-child {
  margin-bottom: 0;
}

.status {
  padding: 36px 24px;
  text-align: center;
  word-break: auto-phrase;
}

.status svg {
  width: 64px;
  height: 64px;
  margin-bottom: 12px;
  padding: 17px;
  border-radius: 50%;
  background: var(--accent);
  fill: none;
  stroke: var(--on-accent);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.status svg.alert {
  background: var(--raised);
  stroke: var(--danger);
}

.status h1 {
  font-size: 1.3125rem;
}

.field {
  display: block;
  margin-bottom: 10px;
  padding: 10px 16px;
  border: 1px solid transparent;
  border-radius: 16px;
  background: var(--raised);
  color: var(--muted);
  font-size: 0.8125rem;
}

.field:focus-within {
  border-color: var(--accent-text);
}

.field:has([aria-invalid='true']) {
  border-color: var(--danger);
}

.field input {
  display: block;
  width: 100%;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  font-weight: 600;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  margin: 0 4px;
}

.checkbox input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--danger);
}

.error {
  margin: 0 4px 10px;
  color: var(--danger);
  font-size: 0.8125rem;
}

.button {
  display: block;
  width: 100%;
  min-height: 54px;
  margin-top: 14px;
  padding: 13px 20px;
  border: 0;
  border-radius: 27px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.8;
}

.button.danger {
  background: var(--danger);
  color: var(--on-danger);
}

nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 20px;
}

nav a {
  padding: 11px 0;
  color: var(--muted);
  font-size: 0.8125rem;
}
