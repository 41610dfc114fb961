// CommonJS, so that tailwind.config.js can read it as well as the app.
// Each text colour keeps a contrast of 4.5 on white, on `ground`, on `fill` and on its own tint.
const colors = {
  ink: '#181818',
  'ink-raised': '#303030',
  body: '#3a3a3a',
  muted: '#626262',
  'on-ink': '#b8b8b8',
  white: '#ffffff',
  ground: '#f2f2f2',
  fill: '#e9e9e9',
  hairline: '#e7e7e7',
  outline: '#8f8f8f',
  land: '#f1f2ec',
  'land-line': '#e4e6dd',
  pay: '#b93a06',
  link: '#1757c9',
  'link-tint': '#e6efff',
  success: '#136f3a',
  'success-tint': '#e2f5e9',
  warning: '#854d00',
  'warning-tint': '#fff1d2',
  danger: '#bf1f24',
  'danger-tint': '#fde9e9',
};

module.exports = { colors };
