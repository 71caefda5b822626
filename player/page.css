:root {
    --page: #fdf6e3;
    --panel: #eee8d5;
    --text: #002b36;
    --secondary: #3a4f56;
    --danger: #931815;
    --outline: #586e75;
    --fill: #d8c777;
}

@media (prefers-color-scheme: dark) {
    :root {
        --page: #05232b;
        --panel: #002b36;
        --text: #eee8d5;
        --secondary: #b0bcbc;
        --danger: #ffa39e;
        --outline: #839496;
        --fill: #31505a;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

[hidden] {
    display: none !important;
}

body {
    background: var(--page);
    color: var(--text);
    font: 1.0625rem/1.4 -apple-system, 'Segoe UI', Roboto, sans-serif;
    overflow-wrap: anywhere;
}

h1,
h2 {
    background: var(--panel);
    border-bottom: 1px solid var(--outline);
    font-variant: small-caps;
    text-align: center;
}

h1 {
    padding: 14px 16px;
    font-size: 1.3125rem;
}

h2 {
    padding: 6px 8px;
    border-top: 1px solid var(--outline);
    font-size: inherit;
    letter-spacing: 4px;
}

section,
form,
label {
    display: grid;
    gap: 12px;
}

section {
    max-width: 560px;
    margin: auto;
    padding: 16px;
}

label {
    gap: 4px;
}

label span {
    color: var(--secondary);
    font-variant: small-caps;
    font-weight: bold;
}

button,
input,
select {
    width: 100%;
    min-height: 48px;
    padding: 6px 12px;
    border: 1px solid var(--outline);
    border-radius: 10px;
    background: var(--panel);
    color: inherit;
    font: inherit;
}

button {
    background: none;
    font-variant: small-caps;
    font-weight: bold;
    cursor: pointer;
}

button.primary {
    background: var(--fill);
}

button:active,
button:disabled {
    opacity: 0.55;
}

video {
    width: 100%;
    border-radius: 10px;
}

.notice {
    padding: 12px;
    border: 1px solid;
    border-radius: 10px;
    background: var(--panel);
}

.notice:empty {
    display: none;
}

.notice[role='alert'] {
    color: var(--danger);
    font-weight: bold;
}

.faction {
    justify-self: start;
    padding: 2px 8px;
    border: 1px solid var(--outline);
    border-radius: 5px;
    font-weight: bold;
}

.briefing,
.secondary {
    white-space: pre-wrap;
}

.secondary {
    color: var(--secondary);
}

h2.title {
    all: unset;
    font-size: 1.3125rem;
    font-weight: bold;
}
