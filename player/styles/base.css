/* The inks and surfaces of LOOK.md, and the parts that every view uses. */
:root {
    --page: #fdf6e3;
    --panel: #eee8d5;
    --text: #002b36;
    --secondary: #3a4f56;
    --accent: #7d2e08;
    --danger: #931815;
    --success: #3f4d00;
    --warning: #5c4400;
    --info: #0f4c78;
    --outline: #586e75;
    --hairline: #586e7555;
    --fill: #d8c777;
    --on-fill: #002b36;
    --alarm: #931815;
    --column: max(16px, calc(50% - 280px));
}

@media (prefers-color-scheme: dark) {
    :root {
        --page: #05232b;
        --panel: #002b36;
        --text: #eee8d5;
        --secondary: #b0bcbc;
        --accent: #7cc0f0;
        --danger: #ffa39e;
        --success: #b5c94a;
        --warning: #e6b83c;
        --info: #5fd0c6;
        --outline: #839496;
        --hairline: #83949655;
        --fill: #31505a;
        --on-fill: #fdf6e3;
    }
}

@font-face {
    font-family: Icons;
    src: url('../../dist/icons/player/icons.woff2');
}

* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

body {
    background: var(--page);
    color: var(--text);
    font: 1.0625rem/1.4 -apple-system, 'Segoe UI', Roboto, sans-serif;
    overflow-wrap: anywhere;
    overscroll-behavior: none;
    -webkit-tap-highlight-color: transparent;
}

#app { position: fixed; inset: 0; display: flex; flex-direction: column; padding: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left); }
main { flex: 1; min-height: 0; overflow-y: auto; overscroll-behavior: contain; }
main:focus-visible { outline-offset: -2px; }
section, form, footer { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
section, footer { padding: 16px var(--column); }
section + section { padding-top: 0; }
footer { font-size: min(1.0625rem, 24px); max-height: 60%; overflow-y: auto; border-top: 1px solid var(--hairline); }
main:last-child, footer:last-child { padding-bottom: max(16px, env(safe-area-inset-bottom)); }

header {
    display: grid;
    grid-template-columns: 56px minmax(0, 1fr) 56px;
    place-items: center;
    min-height: calc(58px + env(safe-area-inset-top));
    padding-top: env(safe-area-inset-top);
    flex: none;
    border-bottom: 1px solid var(--outline);
    background: var(--panel);
    font-size: min(1.0625rem, 22px);
}
.titles { width: 100%; padding: 4px 0 6px; text-align: center; }
.titles p { display: flex; justify-content: center; align-items: center; gap: 8px; color: var(--secondary); font-size: 0.85em; }
h1, .titles p span { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
h1 { font-size: 1.18em; font-variant: small-caps; line-height: 1.3; }

h2 { padding: 6px 8px; border-block: 1px solid var(--outline); background: var(--panel); font-size: inherit; font-variant: small-caps; letter-spacing: 4px; text-align: center; }
main > h2:first-child { border-top: 0; }

.title { font-size: 1.375rem; font-weight: bold; line-height: 1.25; }
.text { white-space: pre-wrap; }
.text:empty { display: none; }
.icon { flex: none; font: normal min(1.5rem, 34px)/1 Icons; }
.icon::before { content: attr(data-glyph); }

button, input, a { color: inherit; font: inherit; touch-action: manipulation; }
button { padding: 0; border: 0; background: none; cursor: pointer; }
a { text-decoration: none; }
button:active, a:active, button:disabled { opacity: 0.55; }

.button { display: flex; justify-content: center; align-items: center; gap: 8px; min-height: 52px; padding: 6px 12px; border: 1px solid var(--outline); border-radius: 10px; font-variant: small-caps; font-weight: bold; text-align: center; }
.button.primary { background: var(--fill); color: var(--on-fill); }
.icon-button { display: grid; flex: none; place-items: center; width: 48px; height: 48px; border-radius: 50%; }

.field { display: grid; gap: 4px; }
.field label, legend { padding: 0; color: var(--secondary); font-variant: small-caps; font-weight: bold; }
.field input { width: 100%; min-height: 52px; padding: 6px 12px; border: 1px solid var(--outline); border-radius: 10px; background: var(--panel); }
.field input:focus-visible { outline-color: var(--text); outline-offset: -1px; }
.field input[aria-invalid='true'] { border: 2px solid var(--danger); }
.field p { font-weight: bold; }

.choices { display: flex; flex-wrap: wrap; gap: 8px; padding: 0; border: 0; }
.choices legend { margin-bottom: 4px; }
.choices label { display: flex; align-items: center; gap: 8px; min-height: 48px; padding: 0 12px; border: 1px solid var(--outline); border-radius: 10px; }
.choices label:has(:checked) { background: var(--panel); box-shadow: inset 0 0 0 1px var(--accent); }
.choices input { width: 18px; height: 18px; accent-color: var(--accent); }

.note { display: flex; gap: 10px; padding: 12px; border: 1px solid; border-radius: 10px; background: var(--panel); }
.band { display: flex; flex: none; align-items: center; gap: 10px; padding: 0 4px 0 16px; border-bottom: 1px solid; background: var(--panel); font-size: min(1rem, 22px); font-weight: bold; }
.band > span:not(.icon) { flex: 1; padding: 7px 0; }
.band button { flex: none; min-height: 48px; padding: 0 12px; font-variant: small-caps; text-decoration: underline; }
.faction { padding: 0 8px; border: 1px solid var(--outline); border-radius: 5px; font-weight: bold; }

.welcome, .empty { justify-items: center; padding-top: 32px; text-align: center; }
.empty { color: var(--secondary); }
.empty > .icon { font-size: 56px; }
.empty .button { color: var(--text); }
.viewfinder { overflow: hidden; aspect-ratio: 1; max-height: 40vh; width: 100%; border-radius: 10px; background: #000; }
.viewfinder video { width: 100%; height: 100%; object-fit: cover; }

.spinner { width: 40px; height: 40px; margin: 48px auto 12px; border: 4px solid var(--hairline); border-top-color: var(--accent); border-radius: 50%; animation: spin 1s linear infinite; }
@keyframes spin { to { transform: rotate(1turn); } }

.secondary { color: var(--secondary); }
.accent { color: var(--accent); }
.danger { color: var(--danger); }
.success { color: var(--success); }
.warning { color: var(--warning); }
.info { color: var(--info); }
.alarm, .button.alarm { background: var(--alarm); color: #fff; }
