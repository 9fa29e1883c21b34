html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  color: #1f1f1f;
  font:
    14px/1.5 Roboto,
    system-ui,
    sans-serif;
}
#root {
  display: flex;
  isolation: isolate;
}

/* Android's fonts. Linux's own fallback picks fonts that cover only part of Tamil and Urdu. */
#root :not([style*="font-family"]) {
  font-family: Roboto, Arial, "Noto Sans Tamil", "Noto Naskh Arabic", sans-serif;
}

/* A phone draws neither scroll bars that take up space nor a focus ring on text inputs. */
#root * {
  scrollbar-width: none;
}
#root :is(input, textarea) {
  outline: none;
}

/* A covered screen keeps its layout on a phone. Under display: none, FlashList measures rows as
   0 px high and can stay blank afterwards. */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* Camera and map stand-ins */
.scene,
.map {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}
.scene {
  object-fit: cover;
}
.scene[data-torch="true"] {
  filter: brightness(1.2);
}
.map {
  overflow: hidden;
  background: #ebebe5 url("scenes/streets.svg");
  touch-action: none;
  user-select: none;
}
.map-accuracy {
  position: absolute;
  aspect-ratio: 1;
  border: 1px solid #1565c080;
  border-radius: 50%;
  background: #1565c026;
  translate: -50% -50%;
}
.map-pin {
  position: absolute;
  width: 28px;
  cursor: grab;
  filter: drop-shadow(0 2px 2px #0005);
  translate: -50% -100%;
}

/* Desktop shell */
.shell {
  position: fixed;
  inset: 0;
  display: flex;
  gap: 32px;
  align-items: center;
  justify-content: center;
  padding: 16px;
  background: #e9e9ec;
}
.shell iframe {
  flex: none;
  width: 360px;
  height: min(780px, 100% - 20px);
  border: 10px solid #1f1f1f;
  border-radius: 28px;
  background: #fff;
}
.shell .panel {
  flex: 0 1 540px;
  max-height: min(800px, 100%);
  border-radius: 16px;
}
.panel {
  box-sizing: border-box;
  overflow-y: auto;
  padding: 20px 24px;
  background: #fff;
}
.panel h1 {
  margin: 0;
  font-size: 20px;
}
.panel h2 {
  margin: 18px 0 4px;
  font-size: 14px;
}
.panel p {
  margin: 4px 0;
  color: #666;
}
.panel table {
  width: 100%;
  border-collapse: collapse;
}
.panel td {
  padding: 3px 0;
  border-bottom: 1px solid #e5e5e5;
}
.panel code {
  user-select: all;
}
.otp {
  color: #cd0100;
  font-size: 28px;
  font-weight: bold;
  letter-spacing: 3px;
}
.settings {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 6px 24px;
}
.settings label {
  display: flex;
  justify-content: space-between;
}
.settings select {
  width: 96px;
}

/* System overlay */
.external-app {
  position: fixed;
  inset: 0;
  display: grid;
  gap: 24px;
  align-content: center;
}
.external-app > button {
  padding: 14px;
  font: inherit;
}
.notification {
  display: grid;
  box-sizing: border-box;
  width: 100%;
  margin-top: 6px;
  padding: 8px 16px;
  border: 0;
  border-radius: 16px;
  background: #2b2d31;
  color: #fff;
  font: inherit;
  text-align: start;
}
.banner {
  position: fixed;
  inset: 0 8px auto;
  pointer-events: none;
  translate: 0 -120%;
  animation: banner 8s;
}
.banner button {
  pointer-events: auto;
}
@keyframes banner {
  3%,
  97% {
    translate: 0 0;
  }
}
