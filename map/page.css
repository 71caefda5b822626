html, body, #map { position: absolute; inset: 0; margin: 0; overflow: hidden; }
body { font: 12px/1.25 system-ui, sans-serif; color: var(--ink); background: var(--void); -webkit-user-select: none; user-select: none; -webkit-tap-highlight-color: transparent; -webkit-touch-callout: none; }
[hidden], .plate:empty, .attribution:empty { display: none; }

.maplibregl-canvas { position: absolute; left: 0; top: 0; outline-offset: -2px; }
.maplibregl-canvas-container, .maplibregl-canvas { touch-action: none; cursor: grab; }

.plate { position: absolute; border-radius: 4px; background: var(--halo); font-weight: bold; white-space: nowrap; pointer-events: none; }
.notice { position: fixed; left: 50%; top: 30%; transform: translateX(-50%); padding: 10px 16px; border: 1px solid var(--softInk); border-radius: 10px; font-size: 16px; }
@media (max-height: 420px) { .notice { position: static; transform: none; margin: 0 0 5px 10px; padding: 2px 8px; border-radius: 4px; font-size: 14px; } }

.compass { position: absolute; top: 20px; right: 10px; width: 48px; height: 48px; padding: 0; border: 1px solid var(--softInk); border-radius: 50%; background: var(--halo); cursor: pointer; }
.compass:active { opacity: 0.55; }
.compass svg { display: block; }
.north { fill: var(--military); }
.south { fill: var(--softInk); }
.letter { fill: none; stroke: var(--ink); stroke-width: 1.7; stroke-linejoin: round; }

.foot { position: absolute; display: flex; flex-direction: column; align-items: flex-start; left: 0; bottom: var(--covered, 0); max-width: calc(100% - 64px); pointer-events: none; }
.scale { box-sizing: border-box; margin: 0 0 5px 10px; padding: 0 5px 1px; border: 2px solid var(--ink); border-top: 0; background: var(--softHalo); font-weight: bold; white-space: nowrap; }
.attribution { padding: 2px 8px 2px 10px; border-top-right-radius: 6px; background: var(--halo); color: var(--softInk); font-size: 11px; opacity: 0.9; }

.card:not([hidden]) { display: flex; }
.card { margin: 0 0 8px 10px; width: 420px; max-width: calc(100% - 10px); box-sizing: border-box; border: 1px solid var(--softInk); border-left-width: 6px; border-radius: 10px; background: var(--halo); font-size: 16px; pointer-events: auto; }
.card .words { flex: 1; min-width: 0; max-height: 35vh; padding: 12px 0 12px 12px; overflow-y: auto; overflow-wrap: anywhere; white-space: pre-line; }
.card .name { font-size: 18px; font-weight: bold; }
.card .kind { font-weight: bold; color: var(--softInk); }
.card .description:not(:empty) { margin-top: 4px; }
.card .close { flex: none; width: 48px; height: 48px; padding: 0; border: 0; background: none; color: inherit; font-size: 28px; cursor: pointer; }
.card .close:active { opacity: 0.55; }

.grid { position: absolute; inset: 0; pointer-events: none; color: var(--grid); }
.number { transform: translate(-50%, -50%); padding: 0 3px; font-variant-numeric: tabular-nums; }
.reference { position: static; margin: 0 0 6px 10px; padding: 3px 7px; border: 1px solid var(--grid); color: var(--grid); font-size: 15px; }
.crosshair { position: absolute; left: 50%; top: 50%; width: 22px; height: 22px; margin: -11px; background: linear-gradient(var(--ink) 0 0) center / 2px 100% no-repeat, linear-gradient(var(--ink) 0 0) center / 100% 2px no-repeat; }
