.panel {
  box-sizing: border-box;
  flex: none;
  width: 320px;
  max-height: min(864px, 100%);
  padding: 20px;
  overflow-y: auto;
  scrollbar-width: thin;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 2px 16px #25223314;
}

.panel:empty {
  visibility: hidden;
}

.panel header {
  display: flex;
  align-items: center;
  gap: 12px;
}
.panel header img {
  width: 40px;
}
.panel h1 {
  margin: 0;
  font:
    18px Commissioner-Bold,
    sans-serif;
}
.panel p {
  margin: 0;
  color: var(--secondary-text);
  font-size: 12px;
}

.panel section {
  display: grid;
  gap: 8px;
  margin-top: 14px;
  padding-top: 14px;
  border-top: 1px solid var(--border);
}

.panel h2 {
  margin: 0;
  color: var(--secondary-text);
  font:
    13px Commissioner-SemiBold,
    sans-serif;
}

.panel .button-grid {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 26px;
}

.panel :is(button, select, [type='date']) {
  box-sizing: border-box;
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: inherit;
  font:
    13px Commissioner-Medium,
    sans-serif;
  cursor: pointer;
}

.panel :is(select, [type='date']) {
  width: 164px;
}
.panel button:hover {
  background: var(--border);
}
.panel button:active {
  opacity: 0.7;
}

.panel .sample-button {
  font-family: Commissioner-SemiBold, sans-serif;
  text-align: left;
  text-transform: capitalize;
}
.panel .sample-button small {
  display: block;
  color: var(--secondary-text);
  font:
    11px Commissioner-Regular,
    sans-serif;
  text-transform: none;
}

.panel [role='switch'] {
  width: 38px;
  height: 22px;
  margin: 0;
  appearance: none;
  border-radius: 11px;
  background: radial-gradient(circle, #ffffff 8px, transparent 9px) left / 22px
    no-repeat light-dark(#c4c8ce, #4a465c);
  cursor: pointer;
  transition: background 150ms;
}

.panel [role='switch']:checked {
  background-color: #10a874;
  background-position: right;
}
