.dev-root {
  position: fixed;
  inset: 0;
  display: flex;
  pointer-events: auto;
}
.dev-app {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
  overflow: hidden;
}
.dev-camera {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.simulator {
  display: flex;
  flex: none;
  background: #2b2f3a;
  color: #f0f1f5;
  color-scheme: dark;
  accent-color: #a9c4ff;
  font:
    13px/1.4 system-ui,
    sans-serif;
}
.simulator * {
  box-sizing: border-box;
}
.simulator :where(h2, p, figure, fieldset) {
  margin: 0;
}
.simulator h2 {
  font-size: 15px;
}
.simulator :where(p, figcaption, .field) {
  color: #c3c8d6;
  overflow-wrap: anywhere;
}
.simulator [role='alert'] {
  color: #ffb4ab;
}
.simulator :where(button, select, input[type='number']) {
  min-height: 32px;
  padding: 4px 8px;
  border: 1px solid #7b8398;
  border-radius: 4px;
  background: #1d2028;
  color: #f0f1f5;
  font: inherit;
}
.simulator button {
  padding-inline: 12px;
  background: #424859;
  cursor: pointer;
}
.simulator button:hover {
  background: #515870;
}
.simulator button:disabled {
  cursor: progress;
  opacity: 0.6;
}
.simulator button[aria-pressed='true'] {
  background: #a9c4ff;
  color: #14161c;
}
.simulator .simulator-toggle {
  flex: none;
  padding: 0;
  border: 0;
  border-radius: 0;
  block-size: 28px;
  min-height: 0;
  font-weight: 600;
  letter-spacing: 0.06em;
  writing-mode: vertical-rl;
}

.simulator-content {
  display: flex;
  flex-direction: column;
  width: min(352px, 45vw);
}
.simulator-content:empty {
  display: none;
}
.simulator-controls {
  flex: 1;
  overflow-y: auto;
}
.simulator :where(section, fieldset) {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
}
.simulator section {
  padding: 12px;
  border-bottom: 1px solid #515870;
}
.simulator fieldset {
  padding: 4px 8px 8px;
  border: 1px solid #515870;
  border-radius: 4px;
}
.simulator legend {
  font-weight: 600;
}
.simulator .section-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.simulator .row {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 8px;
}
.simulator .row > p {
  flex-basis: 100%;
  order: 1;
}
.simulator .bottom-aligned {
  align-items: end;
}
.simulator .columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
}
.simulator .field {
  flex: 1;
  min-width: 88px;
}
.simulator .field :is(input, select) {
  display: block;
  width: 100%;
  min-height: 32px;
  margin: 2px 0 0;
}
.simulator .toggle {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 32px;
}
.simulator .toggle input {
  width: 18px;
  height: 18px;
  margin: 0;
}

.simulator .prompt {
  border: 2px solid #a9c4ff;
}
.simulator .preview {
  flex: 1;
  min-height: 0;
}
.simulator .slips {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(280px, 100%), 1fr));
  gap: 12px;
  overflow-y: auto;
  overflow-anchor: none;
}
.simulator .slip {
  display: block;
  margin-top: 4px;
  padding: 16px 12px 0;
  background: white;
  fill: #111;
  font: 20px monospace;
}
.simulator .slip text {
  white-space: pre;
}

/* The frame is laid out at about the width of an A4 page and scaled down to the panel. */
.simulator .report {
  position: relative;
  flex: 1;
  overflow: hidden;
}
.simulator .report iframe {
  position: absolute;
  width: 250%;
  height: 250%;
  border: 0;
  background: white;
  color-scheme: light;
  transform: scale(0.4);
  transform-origin: 0 0;
}

@media (orientation: portrait) {
  .dev-root,
  .simulator {
    flex-direction: column;
  }
  .simulator .simulator-toggle {
    writing-mode: horizontal-tb;
  }
  .simulator-content {
    width: auto;
    height: 36vh;
  }
}
