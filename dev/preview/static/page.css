:root {
  color-scheme: light dark;
  --background: light-dark(#f6f7f8, #14121d);
  --surface: light-dark(#ffffff, #211e2e);
  --fill: light-dark(#eef1f2, #2e2a3e);
  --border: light-dark(#e5e5ea, #343043);
  --text: light-dark(#252233, #f4f3f8);
  --secondary-text: light-dark(#656972, #a7a5b5);
  --primary: light-dark(#252233, #a0f5a0);
  --on-primary: light-dark(#ffffff, #252233);
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.4 Commissioner-Regular,
    sans-serif;
  font-synthesis: none;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* A phone draws neither scroll bars nor a ring around a text field. */
#root * {
  scrollbar-width: none;
}
#root :is(input, textarea) {
  outline: none;
}

.frame-layout {
  box-sizing: border-box;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100%;
  padding: 16px;
  background:
    radial-gradient(
      60% 70% at 15% 100%,
      light-dark(#d1ccff99, #3b337880),
      transparent
    ),
    radial-gradient(
      60% 70% at 90% 0%,
      light-dark(#7af0c466, #0f545780),
      transparent
    );
}

.phone {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 20px);
  border: 10px solid #0b0a11;
  border-radius: 54px;
  box-shadow:
    0 0 0 1px #57536b,
    0 24px 60px #25223340;
}

/* Each bar inverts what is behind it, so it shows on any background. */
.status-bar,
.home-bar {
  position: fixed;
  pointer-events: none;
  backdrop-filter: grayscale(1) contrast(50) invert(0.9);
}

.status-bar {
  inset: 0 0 auto;
  mask:
    url(statusTime.svg) left 9% top 60% no-repeat,
    url(statusIcons.svg) right 8% top 60% no-repeat;
}

.home-bar {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
}

.page-notice {
  margin: auto;
  padding: 32px;
  text-align: center;
}
.page-notice img {
  width: 64px;
}
.page-notice h1 {
  margin: 16px 0 0;
  font:
    20px Commissioner-Bold,
    sans-serif;
}
.page-notice p {
  margin: 8px 0 0;
  color: var(--secondary-text);
}

.date-picker {
  display: flex;
  gap: 8px;
  margin-top: 8px;
}
.date-picker :is(input, button) {
  height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--fill);
  color: var(--text);
  font:
    16px Commissioner-Medium,
    sans-serif;
}
.date-picker input {
  flex: 1;
  min-width: 0;
}
