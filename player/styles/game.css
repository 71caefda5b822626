/* What only the views in game/ use. */
.bands { flex: none; max-height: 45%; overflow-y: auto; }
.clipped { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; font-weight: normal; }

nav { display: flex; flex: none; padding-bottom: env(safe-area-inset-bottom); border-top: 1px solid var(--outline); background: var(--panel); color: var(--secondary); font-size: min(0.875rem, 4vw, 19px); }
nav button { position: relative; display: grid; flex: 1 1 auto; place-content: center; min-width: 56px; min-height: 60px; border-bottom: 3px solid transparent; padding-top: 5px; font-variant: small-caps; font-weight: bold; white-space: nowrap; }
nav button[aria-selected='true'] { border-color: currentColor; }
nav button[aria-selected='true']:not(.danger) { color: var(--accent); }
.count { position: absolute; top: 4px; left: calc(50% + 7px); min-width: 20px; padding: 0 5px; border-radius: 10px; background: var(--accent); color: var(--page); font-size: 14px; line-height: 20px; }

.card { display: grid; gap: 6px; width: 100%; min-height: 52px; padding: 12px; border: 1px solid var(--hairline); border-radius: 10px; background: var(--panel); text-align: left; }
.row, .toggle, .score { display: flex; align-items: center; gap: 12px; }
.grow { display: grid; flex: 1; gap: 2px; min-width: 0; }
.grow .secondary, .facts { font-size: 1rem; }
.order { border-left: 6px solid var(--side, var(--outline)); }
.order.over { border-left-color: var(--hairline); background: none; color: var(--secondary); }
.score { flex-wrap: wrap; justify-content: space-between; }
.score strong { flex: none; font-size: 1.375rem; }

.facts { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 12px; }
.facts:empty { display: none; }
.fact, .mark { display: inline-flex; align-items: center; gap: 4px; font-variant-numeric: tabular-nums; }
.fact .icon, .mark .icon { display: block; font-size: 1.2em; }
.mark { padding: 0 6px; border: 1px solid; border-radius: 5px; font-size: 0.875rem; font-weight: bold; }

.toggle input { flex: none; width: 52px; height: 32px; border: 2px solid var(--outline); border-radius: 16px; background: radial-gradient(circle, var(--outline) 9px, transparent 10px) left / 28px no-repeat; appearance: none; }
.toggle input:checked { border-color: var(--accent); background: radial-gradient(circle, var(--page) 11px, transparent 12px) right / 28px no-repeat var(--accent); }
footer .toggle { min-height: 48px; padding: 0; border: 0; background: none; }
.button.large { min-height: 60px; font-size: 1.18em; }

.readout { gap: 0; justify-items: center; text-align: center; }
.readout strong { font-size: min(1.875rem, 7.2vw); font-variant-numeric: tabular-nums; }
.readout.outlined { border: 3px solid; }

.map-tab { display: flex; flex-direction: column; overflow: hidden; }
.map { position: relative; flex: 1; min-height: 0; background: var(--ground, var(--panel)); }
.map .empty { padding-top: 96px; }
.map-cover { position: absolute; inset: 0; display: grid; place-content: center; padding: 16px; background: inherit; text-align: center; }
.map-controls { position: absolute; right: 10px; bottom: 12px; display: grid; gap: 10px; }
.map-controls button, .chip { border: 1px solid var(--outline); background: var(--panel); box-shadow: 0 1px 4px #0004; }
.map-controls [aria-pressed='true'] { background: var(--accent); color: var(--page); }
.chip { position: absolute; top: 20px; left: 10px; display: flex; align-items: center; gap: 6px; min-height: 48px; max-width: calc(100% - 80px); padding: 0 14px 0 10px; border-radius: 24px; font-size: min(1rem, 22px); font-weight: bold; }
.strip { display: grid; flex: none; gap: 8px; max-height: 45%; overflow-y: auto; padding: 8px max(8px, calc(50% - 280px)); border-top: 1px solid var(--outline); }
.strip:empty { display: none; }
.strip .card { padding-block: 8px; }

.legend { grid-template-columns: repeat(auto-fill, minmax(10rem, 1fr)); gap: 2px 8px; padding-block: 8px; font-size: 1rem; }
.legend p { display: flex; align-items: center; gap: 6px; }
.legend svg { flex: none; width: 46px; height: 36px; fill-rule: evenodd; stroke-linejoin: round; font: bold 1em sans-serif; text-anchor: middle; }

.cease-fire { position: fixed; z-index: 1; inset: 0; display: flex; flex-direction: column; gap: 16px; padding: max(24px, env(safe-area-inset-top)) var(--column) max(32px, env(safe-area-inset-bottom)); outline: 0; background: var(--alarm); color: #fff; text-align: center; }
.cease-fire .message { display: grid; gap: 16px; margin: auto 0; overflow-y: auto; }
.cease-fire .icon { font-size: 112px; }
.cease-fire h2 { padding: 0; border: 0; background: none; font-size: min(3rem, 12vw); letter-spacing: 1px; line-height: 1.1; }
.cease-fire .text { padding: 12px; border: 2px solid; border-radius: 10px; font-size: 1.375rem; }
.cease-fire .button { flex: none; min-height: 80px; border: 0; background: #fdf6e3; color: var(--alarm); font-size: 1.5rem; }

/* A tap that was meant for what stood here a moment ago must not acknowledge a cease-fire, or make or withdraw a call. */
.settling, .cease-fire .button { animation: ignore-taps 0.5s; }
@keyframes ignore-taps { from, to { pointer-events: none; } }
